import { useMemo } from 'react';
import { describeBlankResult, describeResult } from '../lib/results/describeResult';
import type { Environment, ResultSummary } from '../lib/results/summary';
import {
  toolInputsSchema,
  type InputsOf,
  type ToolInputs,
  type ToolKind,
} from '../lib/storage/toolSchemas';
import { replaceInvalidFields, type Draft } from '../lib/units/draft';
import { selectDraft, selectEnvironment, selectLastInputs } from '../store/selectors';
import type { DraftOf } from '../store/state';
import { useAppState, useAppStore } from './useAppStore';

export type ToolEvaluation = {
  kind: ToolKind;
  /** Null while a field is unfinished or out of range, or a state has no solution. */
  summary: ResultSummary | null;
  /** `summary`, or its layout without values. */
  shownSummary: ResultSummary;
  environment: Environment;
};

export type Tool<Kind extends ToolKind> = ToolEvaluation & {
  draft: DraftOf<Kind>;
  updateDraft: (changes: Partial<DraftOf<Kind>>) => void;
  /** Like `updateDraft`, for a change that hides fields: invalid ones return to their last valid value. */
  switchMode: (changes: Partial<InputsOf<Kind>>) => void;
};

/** A tool's draft and its live result. */
export function useTool<Kind extends ToolKind>(kind: Kind): Tool<Kind> {
  const { getState, actions } = useAppStore();
  const draft = useAppState((state) => selectDraft(state, kind));
  const environment = useAppState(selectEnvironment);
  const inputs = useMemo(() => toolInputsSchema.safeParse(draft).data ?? null, [draft]);
  const summary = useMemo(
    () => inputs && describeResult(inputs, environment),
    [inputs, environment],
  );

  const shownSummary =
    summary ??
    describeBlankResult(
      selectLastInputs(getState(), kind),
      getState().defaultInputs[kind],
      environment,
    );

  const changeHandlers = useMemo(() => {
    const getDraft = (): Draft<ToolInputs> => selectDraft<ToolKind>(getState(), kind);
    return {
      updateDraft: (changes: object): void => actions.setDraft({ ...getDraft(), ...changes }),
      switchMode: (changes: object): void =>
        actions.setDraft({
          ...replaceInvalidFields(
            toolInputsSchema,
            getDraft(),
            selectLastInputs<ToolKind>(getState(), kind),
          ),
          ...changes,
        }),
    };
  }, [actions, getState, kind]);

  return { kind, draft, summary, shownSummary, environment, ...changeHandlers };
}
