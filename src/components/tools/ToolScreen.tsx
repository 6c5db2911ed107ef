import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { usePublishKeyboardSummary } from '../../hooks/useKeyboardSummary';
import type { ToolEvaluation } from '../../hooks/useTool';
import { describeBlankResult } from '../../lib/results/describeResult';
import { formatHeadline } from '../../lib/results/summary';
import { selectLastInputs, selectResults } from '../../store/selectors';
import { Screen, ScrollBody } from '../shell/Screen';
import { ResultCard } from './ResultCard';
import { ToolFooter } from './ToolFooter';

type Props = { tool: ToolEvaluation; header?: ReactNode; chart?: ReactNode; children: ReactNode };

/** The frame of every tool: the live result, an optional chart, the inputs, and Save. */
export function ToolScreen({
  tool: { kind, summary, environment },
  header,
  chart,
  children,
}: Props): ReactElement {
  const { formatter } = environment;
  const { getState } = useAppStore();
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  const openedResult = useAppState((state) =>
    resultId
      ? selectResults(state).find(({ id, inputs }) => id === resultId && inputs.kind === kind)
      : undefined,
  );
  const shownSummary =
    summary ??
    describeBlankResult(
      selectLastInputs(getState(), kind),
      getState().defaultInputs[kind],
      environment,
    );
  usePublishKeyboardSummary(formatHeadline(shownSummary, formatter));

  return (
    <Screen
      title={openedResult?.label ?? formatter.translate(`tool.${kind}`)}
      hasBackButton
      footer={
        <ToolFooter kind={kind} isValid={summary !== null} openedResultId={openedResult?.id} />
      }
    >
      <ScrollBody secondColumn={children}>
        {header}
        <ResultCard summary={shownSummary} />
        {chart}
      </ScrollBody>
    </Screen>
  );
}
