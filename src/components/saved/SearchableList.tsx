import { useState, type ReactElement } from 'react';
import { useFormatter } from '../../hooks/useAppStore';
import { searchRecords } from '../../lib/records/labels';
import type { Caption } from '../../lib/storage/recordSchemas';
import { CardList } from '../controls/CardList';
import { SEARCH_THRESHOLD, SearchField } from '../fields/SearchField';

type Props<Item> = { records: Item[]; renderRow: (record: Item) => ReactElement };

/** A list that gets a search field once it is long. */
export function SearchableList<Item extends Caption & { id: string }>({
  records,
  renderRow,
}: Props<Item>): ReactElement {
  const { translate } = useFormatter();
  const [query, setQuery] = useState('');
  const isLong = records.length > SEARCH_THRESHOLD;
  return (
    <>
      {isLong && <SearchField query={query} onChange={setQuery} />}
      <CardList
        items={searchRecords(records, isLong ? query : '')}
        renderRow={renderRow}
        emptyText={translate('saved.noMatches')}
      />
    </>
  );
}
