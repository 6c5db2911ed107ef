import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { summarizeResult } from '../../lib/results/describeResult';
import type { SavedResult } from '../../lib/storage/recordSchemas';
import { selectEnvironment, selectResults } from '../../store/selectors';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { IconTile } from '../controls/IconTile';
import { TOOLS } from '../tools/toolCatalog';
import { RecordRow } from './RecordRow';
import { SearchableList } from './SearchableList';
import { useRecordActions } from './useRecordActions';

const ResultRow = memo(function ResultRow({ result }: { result: SavedResult }): ReactElement {
  const environment = useAppState(selectEnvironment);
  const { setDraft, setOpenedResult, updateResult, deleteResult } = useActions();
  const { createEditAction, createDeleteAction } = useRecordActions();
  const { id, label, inputs } = result;
  const { text, isAvailable } = summarizeResult(inputs, environment);

  function reopenResult(): void {
    setDraft(inputs);
    setOpenedResult(inputs.kind, id);
    router.navigate(TOOLS[inputs.kind].path, { withAnchor: true });
  }

  return (
    <RecordRow
      id={id}
      title={label}
      description={text}
      hasProblem={!isAvailable}
      createdAt={result.createdAt}
      leading={<IconTile name={TOOLS[inputs.kind].icon} size={32} />}
      onPress={reopenResult}
      actions={[
        createEditAction(result, (caption) => updateResult(id, caption)),
        createDeleteAction(id, label, () => deleteResult(id)),
      ]}
    />
  );
});

export function ResultList(): ReactElement {
  const { translate } = useFormatter();
  const results = useAppState(selectResults);
  if (results.length === 0) {
    return (
      <EmptyState picture={<IconTile name="fan" size={72} />} title={translate('saved.noResults')}>
        <Button
          label={translate('saved.openTools')}
          icon="fan"
          variant="tonal"
          onPress={() => router.navigate('/tools')}
        />
      </EmptyState>
    );
  }
  return <SearchableList records={results} renderRow={(result) => <ResultRow result={result} />} />;
}
