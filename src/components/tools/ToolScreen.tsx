import type { ReactElement, ReactNode } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { usePublishKeyboardSummary } from '../../hooks/useKeyboardSummary';
import type { ToolEvaluation } from '../../hooks/useTool';

import { formatHeadline } from '../../lib/results/summary';
import { selectResults } from '../../store/selectors';
import { Screen, ScrollBody } from '../shell/Screen';
import { ResultCard } from './ResultCard';
import { ToolFooter } from './ToolFooter';

type Props = {
  tool: ToolEvaluation;
  header?: ReactNode;
  chart?: ReactNode;
  /** Takes the result's position while the tool has nothing to calculate. */
  placeholder?: ReactNode;
  children: ReactNode;
};

/** The frame of every tool: the live result, an optional chart, the inputs, and Save. */
export function ToolScreen({
  tool: { kind, summary, shownSummary, environment },
  header,
  chart,
  placeholder,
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
          isValid={summary !== null && !placeholder}
          openedResultId={openedResult?.id}
        />
      }
    >
      <ScrollBody secondColumn={children}>
        {header}
        {placeholder || <ResultCard summary={shownSummary} />}
        {chart}
      </ScrollBody>
    </Screen>
  );
}
