import { MAX_STEP_COUNT } from '../../constants/limits';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import type { Tool } from '../../hooks/useTool';
import { createHumidityRatioInput } from '../../lib/psychrometrics/solveAirState';
import { runDraftChain } from '../../lib/results/airHandlerChain';
import { createStep } from '../../lib/results/airHandlerTemplates';
import { STEP_KINDS } from '../../lib/results/stepDefinitions';
import type { Step, StepKind } from '../../lib/storage/stepSchemas';
import type { Draft } from '../../lib/units/draft';
import { selectDraft, selectEnvironment } from '../../store/selectors';
import type { IconName } from '../controls/Icon';
import type { ListRowProps } from '../controls/ListRow';
import { ConfirmDialog, DeleteDialog } from '../overlays/ConfirmDialog';
import { MenuSheet } from '../overlays/MenuSheet';
import { SaveStateSheet } from '../saved/SaveStateSheet';

const STEP_ICONS: Record<StepKind, IconName> = {
  mix: 'call-merge',
  heatRecovery: 'swap-horizontal',
  heatingCoil: 'fire',
  coolingCoil: 'snowflake',
  steamHumidifier: 'kettle-steam-outline',
  evaporativeCooler: 'water-outline',
  fan: 'fan',
  room: 'home-outline',
};

type StepMenus = {
  canAddStep: boolean;
  openAddMenu: () => void;
  openStepMenu: (index: number) => void;
  confirmClear: () => void;
};

/** The sheets that add, reorder, save and remove the steps of an air handler. */
export function useStepMenus(
  steps: Draft<Step>[],
  updateDraft: Tool<'airHandler'>['updateDraft'],
): StepMenus {
  const { translate } = useFormatter();
  const { getState, actions } = useAppStore();
  const overlay = useOverlay();

  function openAddMenu(): void {
    const hasMix = steps.some(({ kind }) => kind === 'mix');
    const items = STEP_KINDS.filter((kind) => kind !== 'mix' || !hasMix).map((kind) => ({
      title: translate(`stepKind.${kind}`),
      icon: STEP_ICONS[kind],
      onPress: () => updateDraft({ steps: [...steps, createStep(kind)] }),
    }));
    overlay.open(<MenuSheet title={translate('airHandler.addStep')} items={items} />);
  }

  function openStepMenu(index: number): void {
    const step = steps[index];
    if (!step) return;
    const name = translate(`stepKind.${step.kind}`);
    const otherSteps = steps.filter((other) => other !== step);
    const moveStep = (newIndex: number): void =>
      updateDraft({
        steps: [...otherSteps.slice(0, newIndex), step, ...otherSteps.slice(newIndex)],
      });

    const items: ListRowProps[] = [];
    const output = runDraftChain(
      selectDraft(getState(), 'airHandler'),
      selectEnvironment(getState()),
    )[index]?.output;
    if (output?.ok) {
      const sheet = (
        <SaveStateSheet
          input={createHumidityRatioInput(output.leavingAir)}
          label={name}
          onSaved={() => actions.setNotice('airHandler.stateSaved')}
        />
      );
      items.push({
        title: translate('airHandler.saveLeavingState'),
        icon: 'bookmark-plus-outline',
        onPress: () => overlay.open(sheet),
      });
    }
    if (index > 0)
      items.push({
        title: translate('airHandler.moveUp'),
        icon: 'arrow-up',
        onPress: () => moveStep(index - 1),
      });
    if (index < steps.length - 1)
      items.push({
        title: translate('airHandler.moveDown'),
        icon: 'arrow-down',
        onPress: () => moveStep(index + 1),
      });
    items.push({
      title: translate('common.delete'),
      icon: 'trash-can-outline',
      color: 'increase',
      onPress: () =>
        overlay.open(
          <DeleteDialog name={name} onConfirm={() => updateDraft({ steps: otherSteps })} />,
        ),
    });
    overlay.open(<MenuSheet title={`${index + 1}. ${name}`} items={items} />);
  }

  function confirmClear(): void {
    overlay.open(
      <ConfirmDialog
        title={translate('airHandler.startOver')}
        message={translate('airHandler.startOverMessage')}
        actions={[
          {
            label: translate('airHandler.removeSteps'),
            variant: 'destructive',
            onPress: () => updateDraft({ steps: [] }),
          },
        ]}
      />,
    );
  }

  return { canAddStep: steps.length < MAX_STEP_COUNT, openAddMenu, openStepMenu, confirmClear };
}
