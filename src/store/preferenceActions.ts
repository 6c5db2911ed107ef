import type { TranslationKey } from '../constants/translations';
import type { ChartLayer } from '../lib/chart/types';
import type { Settings } from '../lib/storage/recordSchemas';
import { screenInputsSchema, type ScreenInputs, type ToolKind } from '../lib/storage/toolSchemas';
import type { Draft } from '../lib/units/draft';
import type { StateDraft } from '../lib/units/stateDraft';
import { selectSettings } from './selectors';
import type { ActionContext, ReportHeading } from './state';

export type PreferenceActions = {
  updateSettings: (changes: Partial<Settings>) => void;
  setChartLayer: (layer: ChartLayer, isVisible: boolean) => void;
  /** Keeps `draft` until the app closes and, if it is valid, across restarts. */
  setDraft: (draft: Draft<ScreenInputs>) => void;
  setCalculatorInput: (air: StateDraft) => void;
  setOpenedResult: (kind: ToolKind, resultId: string | null) => void;
  setReportHeading: (reportHeading: ReportHeading) => void;
  setNotice: (notice: TranslationKey | null) => void;
};

export function createPreferenceActions({
  getState,
  setState,
  commitChanges,
}: ActionContext): PreferenceActions {
  function updateSettings(changes: Partial<Settings>): void {
    commitChanges({ settings: [{ ...selectSettings(getState()), ...changes }] });
  }

  function setDraft(draft: Draft<ScreenInputs>): void {
    const { drafts, collections } = getState();
    setState({ drafts: { ...drafts, [draft.kind]: draft } });
    const inputs = screenInputsSchema.safeParse(draft).data;
    if (inputs)
      commitChanges({
        lastInputs: [...collections.lastInputs.filter(({ kind }) => kind !== inputs.kind), inputs],
      });
  }

  return {
    updateSettings,
    setChartLayer(layer, isVisible) {
      const otherLayers = selectSettings(getState()).chartLayers.filter((other) => other !== layer);
      updateSettings({ chartLayers: isVisible ? [...otherLayers, layer] : otherLayers });
    },
    setDraft,
    setCalculatorInput: (air) => setDraft({ kind: 'calculator', air }),
    setOpenedResult: (kind, resultId) =>
      setState({ openedResultIds: { ...getState().openedResultIds, [kind]: resultId } }),
    setReportHeading: (reportHeading) => setState({ reportHeading }),
    setNotice: (notice) => setState({ notice }),
  };
}
