import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { selectEnvironment, selectResults, selectStates } from '../../store/selectors';
import { Button, ButtonRow } from '../controls/Button';
import { Message } from '../controls/Message';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Screen } from '../shell/Screen';
import { ReportList } from './ReportList';
import { ResultList } from './ResultList';
import { StateList } from './StateList';

const SECTIONS = ['states', 'results', 'reports'] as const;

/** Selecting a third state releases the one selected first. */
function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids.slice(-1), id];
}

export function SavedScreen(): ReactElement {
  const { translate } = useFormatter();
  const parameters = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === parameters.section) ?? 'states';
  const states = useAppState(selectStates);
  const { statesById } = useAppState(selectEnvironment);
  const hasResults = useAppState((state) => selectResults(state).length > 0);

  // Null outside selection mode.
  const [selection, setSelection] = useState<string[] | null>(null);
  const selectedIds = selection?.filter((id) => statesById.has(id)) ?? [];
  const isSelecting = selection !== null && states.length > 1;
  const toggleSelection = useCallback(
    (id: string) => setSelection((ids) => toggleId(ids ?? [], id)),
    [],
  );

  function compareStates(): void {
    const [first, second] = selectedIds;
    if (first && second) router.push({ pathname: '/saved/compare', params: { first, second } });
    setSelection(first && second ? null : selectedIds);
  }

  const showsSelection = section === 'states' && isSelecting;
  const footer = (
    <>
      {showsSelection && selectedIds.length < 2 && (
        <Message text={translate('compare.selectHint')} />
      )}
      <ButtonRow>
        {showsSelection ? (
          <Button
            label={translate('common.cancel')}
            variant="tonal"
            onPress={() => setSelection(null)}
          />
        ) : (
          <Button
            label={translate('report.new')}
            icon="file-document-outline"
            variant={section === 'states' ? 'tonal' : 'primary'}
            onPress={() => router.push('/saved/report')}
          />
        )}
        {section === 'states' && (
          <Button
            label={translate('compare.title')}
            icon="compare-horizontal"
            isDisabled={states.length < 2 || (isSelecting && selectedIds.length < 2)}
            onPress={compareStates}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen title={translate('tab.saved')} footer={(states.length > 0 || hasResults) && footer}>
      <View style={styles.body}>
        <SegmentedControl
          label={translate('tab.saved')}
          values={SECTIONS}
          value={section}
          getLabel={(name) => translate(`saved.${name}`)}
          onChange={(name) => router.setParams({ section: name })}
        />
        {section === 'states' && (
          <StateList
            states={states}
            selectedIds={selectedIds}
            isSelecting={isSelecting}
            onToggle={toggleSelection}
          />
        )}
        {section === 'results' && <ResultList />}
        {section === 'reports' && <ReportList />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
