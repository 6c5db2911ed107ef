import { useState, type ReactElement } from 'react';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { searchRecords } from '../../lib/records/labels';
import type { Caption } from '../../lib/storage/recordSchemas';
import { CardList } from '../controls/CardList';
import { SEARCH_THRESHOLD, SearchField } from '../fields/SearchField';

type Props<Item> = { records: Item[]; renderRow: (record: Item) => ReactElement };

/** A list in creation order. Once it is long, it gets a search field and scrolls to a record just saved. */
export function SearchableList<Item extends Caption & { id: string }>({
  records,
  renderRow,
}: Props<Item>): ReactElement {
  const { translate } = useFormatter();
  const [query, setQuery] = useState('');
  const newRecordId = useAppState(({ lastSavedIds }) =>
    lastSavedIds.find((id) => id === records[records.length - 1]?.id),
  );
  const isLong = records.length > SEARCH_THRESHOLD;
  return (
    <>
      {isLong && <SearchField query={query} onChange={setQuery} />}
      <CardList
        items={searchRecords(records, isLong ? query : '')}
        renderRow={renderRow}
        emptyText={translate('saved.noMatches')}
        revealedId={isLong ? newRecordId : undefined}
      />
    </>
  );
}
