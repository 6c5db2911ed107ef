import type { ReactElement } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { summarizeState } from '../../lib/i18n/airText';

import type { SolvedState } from '../../lib/records/solvedStates';
import { selectEnvironment, selectStates } from '../../store/selectors';
import { RowCard } from '../controls/Card';

import { ListRow } from '../controls/ListRow';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { SEARCH_THRESHOLD } from '../fields/SearchField';
import { Sheet } from '../overlays/Sheet';
import { SearchableList } from './SearchableList';

type Props = {
  title: string;
  /** Limits the choice; by default every state of the project is offered. */
  stateIds?: string[];
  onPick: (state: SolvedState) => void;
};

export function StatePickerSheet({ title, stateIds, onPick }: Props): ReactElement {
  const { formatter, context, statesById } = useAppState(selectEnvironment);
  const allStates = useAppState(selectStates);
  const overlay = useOverlay();

  const states = stateIds?.flatMap((id) => statesById.get(id) ?? []) ?? allStates;
  const isLong = states.length > SEARCH_THRESHOLD;

  const renderRow = (state: SolvedState): ReactElement => (
    <ListRow
      key={state.id}
      title={state.label}
      description={summarizeState(state, context.method, formatter)}
      leading={<NumberBadge number={state.number} />}
      onPress={() => {
        overlay.close();
        onPick(state);
      }}
    />
  );

  if (isLong) {
    return (
      <Sheet title={title} hasList>
        <SearchableList records={states} renderRow={renderRow} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title}>
      {states.length > 0 ? (
        <RowCard>{states.map(renderRow)}</RowCard>
      ) : (
        <Message text={formatter.translate('saved.empty')} />
      )}
    </Sheet>
  );
}
