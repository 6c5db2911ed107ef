import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { summarizeState } from '../../lib/i18n/airText';
import type { SolvedState } from '../../lib/records/solvedStates';
import { selectContext } from '../../store/selectors';
import { ChartEmblem } from '../chart/ChartEmblem';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { IconTile } from '../controls/IconTile';
import { NumberBadge } from '../controls/NumberBadge';
import { Touchable } from '../controls/Touchable';
import { RecordRow } from './RecordRow';
import { SearchableList } from './SearchableList';
import { StateSheet } from './StateSheet';
import { useRecordActions } from './useRecordActions';

type SelectionProps = { isSelecting: boolean; onToggle: (id: string) => void };

const StateRow = memo(function StateRow({
  state,
  isSelected,
  isSelecting,
  onToggle,
}: SelectionProps & { state: SolvedState; isSelected: boolean }): ReactElement {
  const formatter = useFormatter();
  const { method } = useAppState(selectContext);
  const { updateState, deleteState } = useActions();
  const { createEditAction, createDeleteAction } = useRecordActions();
  const overlay = useOverlay();
  const { id, label, number } = state;
  const toggleSelection = (): void => onToggle(id);
  return (
    <RecordRow
      id={id}
      title={label}
      description={summarizeState(state, method, formatter)}
      hasProblem={state.air === null}
      createdAt={state.createdAt}
      leading={
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={`${number}, ${label}`}
          accessibilityHint={formatter.translate('compare.selectHint')}
          onPress={toggleSelection}
          style={styles.checkbox}
        >
          <NumberBadge number={number} isChecked={isSelected} />
        </Touchable>
      }
      isSelected={isSelected}
      onPress={isSelecting ? toggleSelection : () => overlay.open(<StateSheet stateId={id} />)}
      onLongPress={toggleSelection}
      actions={[
        createEditAction(state, (caption) => updateState(id, caption)),
        createDeleteAction(id, label, () => deleteState(id)),
      ]}
    />
  );
});

export function StateList({
  states,
  selectedIds,
  ...selection
}: SelectionProps & { states: SolvedState[]; selectedIds: string[] }): ReactElement {
  const { translate } = useFormatter();
  const isUnloaded = useAppState(({ loadFaults }) =>
    Boolean(loadFaults.states ?? loadFaults.projects),
  );
  if (isUnloaded)
    return (
      <EmptyState
        picture={<IconTile name="database-alert-outline" size={72} />}
        title={translate('saved.notLoaded')}
      />
    );
  if (states.length === 0) {
    return (
      <EmptyState picture={<ChartEmblem />} title={translate('saved.empty')}>
        <Button
          label={translate('saved.openCalculator')}
          icon="calculator-variant-outline"
          variant="tonal"
          onPress={() => router.navigate('/')}
        />
      </EmptyState>
    );
  }
  return (
    <SearchableList
      records={states}
      renderRow={(state) => (
        <StateRow state={state} isSelected={selectedIds.includes(state.id)} {...selection} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: 56,
    height: 66,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
