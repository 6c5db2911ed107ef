import type { ReactElement } from 'react';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { listEnvelopeFigures } from '../../lib/results/describeEnvelope';
import type { LimitSet } from '../../lib/storage/recordSchemas';
import { selectLimitSets } from '../../store/selectors';
import { RowCard } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { ListRow } from '../controls/ListRow';
import { Message } from '../controls/Message';
import { RecordRow } from '../saved/RecordRow';
import { useRecordActions } from '../saved/useRecordActions';
import { LimitSetSheet } from './LimitSetSheet';

type Props = { selectedId: string | null; onSelect: (id: string) => void };

/** The project's own limits, of which the check uses one. */
export function LimitSetList({ selectedId, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const limitSets = useAppState(selectLimitSets);
  const { deleteLimitSet } = useActions();
  const { createDeleteAction } = useRecordActions();
  const overlay = useOverlay();
  const openSheet = (limitSet?: LimitSet): void =>
    overlay.open(<LimitSetSheet limitSet={limitSet} onSaved={onSelect} />);

  const describeLimits = ({ envelope }: LimitSet): string =>
    listEnvelopeFigures(envelope, formatter)
      .map(({ label, text }) => `${label} ${text}`)
      .join('\n');

  return (
    <>
      {!limitSets.some(({ id }) => id === selectedId) && (
        <Message text={translate(limitSets.length > 0 ? 'limits.choose' : 'limits.empty')} />
      )}
      <RowCard>
        {limitSets.map((limitSet) => {
          const { id, label } = limitSet;
          return (
            <RecordRow
              key={id}
              id={id}
              title={label}
              description={describeLimits(limitSet)}
              leading={
                <Icon
                  name={id === selectedId ? 'radiobox-marked' : 'radiobox-blank'}
                  color="primary"
                />
              }
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
              actions={[
                {
                  title: translate('limits.edit'),
                  icon: 'pencil-outline',
                  onPress: () => openSheet(limitSet),
                },
                createDeleteAction(id, label, () => deleteLimitSet(id)),
              ]}
            />
          );
        })}
        <ListRow title={translate('limits.new')} icon="plus" onPress={() => openSheet()} />
      </RowCard>
    </>
  );
}
