import type { ReactElement, ReactNode } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { usePublishKeyboardSummary } from '../../hooks/useKeyboardSummary';
import type { ToolEvaluation } from '../../hooks/useTool';

import { formatHeadline } from '../../lib/results/summary';
import { selectResults } from '../../store/selectors';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { ResultCard } from './ResultCard';
import { ToolFooter } from './ToolFooter';

type Props = {
  tool: ToolEvaluation;
  header?: ReactNode;
  chart?: ReactNode;
  /** Takes the result's position while the tool has nothing to calculate. */
  emptyState?: ReactNode;
  children: ReactNode;
};

/** The frame of every tool: the live result, an optional chart, the inputs, and Save. */
export function ToolScreen({
  tool: { kind, summary, shownSummary, environment },
  header,
  chart,
  emptyState,
  children,
}: Props): ReactElement {
  const { formatter } = environment;

  const resultId = useAppState((state) => state.openedResultIds[kind]);
  const openedResult = useAppState((state) =>
    resultId ? selectResults(state).find(({ id }) => id === resultId) : undefined,
  );

  usePublishKeyboardSummary(formatHeadline(shownSummary, formatter));

  return (
    <Screen
      title={openedResult?.label ?? formatter.translate(`tool.${kind}`)}
      hasBackButton
      footer={
        <ToolFooter
          kind={kind}
          isValid={summary !== null && !emptyState}
          openedResultId={openedResult?.id}
        />
      }
    >
      <ScrollBody secondColumn={children}>
        {header}
        {emptyState || <ResultCard summary={shownSummary} />}
        {chart}
      </ScrollBody>
    </Screen>
  );
}
