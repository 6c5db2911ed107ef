import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Message } from './Message';

type Props<Item> = {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyText?: string;
  header?: ReactElement;
  footer?: ReactElement;
  /** Scrolls to the last row whenever this changes to a new id. */
  revealedId?: string;
};

/** A virtualized list whose rows together look like one card. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  emptyText,
  header,
  footer,
  revealedId,
}: Props<Item>): ReactElement {
  const colors = useColors();
  const list = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (isLoaded && revealedId) list.current?.scrollToEnd({ animated: false });
  }, [isLoaded, revealedId]);
  return (
    <FlashList
      ref={list}
      onLoad={() => setIsLoaded(true)}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyText === undefined ? null : <Message text={emptyText} />}
      // By default FlashList keeps the first visible row in position, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
