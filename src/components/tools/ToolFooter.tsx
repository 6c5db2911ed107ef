import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { TranslationKey } from '../../constants/translations';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { createNumberedLabel } from '../../lib/records/labels';
import type { Caption } from '../../lib/storage/recordSchemas';
import type { ToolInputs, ToolKind } from '../../lib/storage/toolSchemas';
import { selectValidInputs, selectResults } from '../../store/selectors';
import { Button, ButtonRow } from '../controls/Button';
import type { IconName } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { CaptionSheet } from '../overlays/CaptionSheet';

type SaveAction = { label: TranslationKey; icon: IconName; destination: Href };

const SAVE_TO_REPORT: SaveAction = {
  label: 'tool.saveToReport',
  icon: 'bookmark-plus-outline',
  destination: '/saved?section=results',
};
const ADD_TO_CHART: SaveAction = { label: 'tool.addToChart', icon: 'plus', destination: '/chart' };
const SAVE_ACTIONS: Record<ToolKind, SaveAction> = {
  load: SAVE_TO_REPORT,
  outdoorAir: SAVE_TO_REPORT,
  roomCheck: SAVE_TO_REPORT,
  coil: ADD_TO_CHART,
  airHandler: ADD_TO_CHART,
  mix: {
    label: 'tool.saveMixedState',
    icon: 'bookmark-plus-outline',
    destination: '/saved?section=states',
  },
};

type Props = {
  kind: ToolKind;
  isValid: boolean;
  /** The saved result that was reopened in this tool, if any. */
  openedResultId?: string;
};

/** Saves the tool's result. It reads the inputs when pressed, so that typing does not render it. */
export const ToolFooter = memo(function ToolFooter({
  kind,
  isValid,
  openedResultId,
}: Props): ReactElement {
  const { translate } = useFormatter();
  const { getState, actions } = useAppStore();
  const overlay = useOverlay();
  const colors = useColors();

  const { label, icon, destination } = SAVE_ACTIONS[kind];
  const getInputs = (): ToolInputs => selectValidInputs(getState(), kind);

  function createDefaultCaption(): Caption {
    return {
      label: createNumberedLabel(translate(`tool.${kind}`), 1, selectResults(getState())),
      note: '',
    };
  }

  function openSaveSheet(): void {
    overlay.open(
      <CaptionSheet
        title={translate(label)}
        initialCaption={createDefaultCaption()}
        onSave={(caption) => actions.saveResult(getInputs(), caption)}
        onSaved={() => {
          actions.setOpenedResult(kind, null);
          router.navigate(destination);
        }}
      />,
    );
  }

  function updateOpenedResult(id: string): void {
    if (actions.updateResult(id, { inputs: getInputs() }))
      router.navigate('/saved?section=results');
  }

  /** Saves the result first, unless the project already has it. */
  function openReport(): void {
    const serializedInputs = JSON.stringify(getInputs());
    const isSaved = selectResults(getState()).some(
      ({ inputs }) => JSON.stringify(inputs) === serializedInputs,
    );
    if (isSaved || actions.saveResult(getInputs(), createDefaultCaption()))
      router.navigate('/saved/report', { withAnchor: true });
  }

  return (
    <View style={styles.footer}>
      <IconButton
        icon="file-document-outline"
        color="primary"
        label={translate('report.new')}
        isDisabled={!isValid}
        onPress={openReport}
        style={[styles.report, { backgroundColor: colors.primaryContainer }]}
      />
      <View style={styles.buttons}>
        {openedResultId ? (
          <ButtonRow>
            <Button
              label={translate('tool.saveAsNew')}
              variant="tonal"
              isDisabled={!isValid}
              onPress={openSaveSheet}
            />
            <Button
              label={translate('tool.update')}
              isDisabled={!isValid}
              onPress={() => updateOpenedResult(openedResultId)}
            />
          </ButtonRow>
        ) : (
          <Button
            label={translate(label)}
            icon={icon}
            isDisabled={!isValid}
            onPress={openSaveSheet}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  report: { width: 48, height: 48, borderRadius: 24 },
  buttons: { flex: 1 },
});
