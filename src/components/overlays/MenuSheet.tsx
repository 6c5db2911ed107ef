import type { ReactElement } from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import { RowCard } from '../controls/Card';
import { ListRow, type ListRowProps } from '../controls/ListRow';
import { Sheet } from './Sheet';

/** A list of actions or choices. It closes before it calls an item's `onPress`. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: ListRowProps[];
}): ReactElement {
  const overlay = useOverlay();
  return (
    <Sheet title={title}>
      <RowCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...item}
            onPress={() => {
              overlay.close();
              item.onPress();
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
