import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { Icon, type IconName } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { MenuSheet } from '../overlays/MenuSheet';

export type RowAction = {
  title: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
};

type Props = {
  id: string;
  title: string;
  description: string;
  hasProblem?: boolean;
  createdAt?: string;
  leading: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Offered both by a swipe and in the row's menu. */
  actions: RowAction[];
};

/** The row of a stored record, with its actions. */
export function RecordRow({
  id,
  title,
  description,
  hasProblem,
  createdAt,
  leading,
  isSelected,
  onPress,
  onLongPress,
  actions,
}: Props): ReactElement {
  const colors = useColors();
  const { translate, formatDate } = useFormatter();
  const overlay = useOverlay();
  const swipeable = useRef<SwipeableMethods>(null);
  // FlashList reuses the row for another record.
  useEffect(() => swipeable.current?.reset(), [id]);

  const renderSwipeActions = (): ReactElement => (
    <View aria-hidden style={styles.swipeActions}>
      {actions.map((action) => (
        <Touchable
          key={action.title}
          aria-label={`${action.title}: ${title}`}
          onPress={() => {
            swipeable.current?.close();
            action.onPress();
          }}
          style={[
            styles.swipeAction,
            { backgroundColor: action.isDestructive ? colors.increase : colors.primary },
          ]}
        >
          <Icon name={action.icon} color="onPrimary" />
        </Touchable>
      ))}
    </View>
  );
  const openMenu = (): void =>
    overlay.open(
      <MenuSheet
        title={title}
        items={actions.map((action) => ({
          ...action,
          color: action.isDestructive ? 'increase' : undefined,
        }))}
      />,
    );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderSwipeActions}
      overshootRight={false}
    >
      <View
        style={[
          styles.row,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
        ]}
      >
        <View style={styles.leading}>{leading}</View>
        <Touchable
          aria-label={`${title}, ${description}`}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.main}
        >
          <View style={styles.text}>
            <Text variant="strong">{title}</Text>
            <Text variant="detail" color={hasProblem ? 'increase' : 'onSurfaceVariant'}>
              {description}
            </Text>
          </View>
          {createdAt !== undefined && (
            <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {formatDate(createdAt, 'short')}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={`${translate('common.actions')}: ${title}`}
          onPress={openMenu}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leading: { minWidth: 56, alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 66,
    paddingVertical: SPACING.sm,
    marginRight: -SPACING.xs,
  },
  text: { flex: 1 },
  swipeActions: { flexDirection: 'row' },
  swipeAction: { width: 68, alignItems: 'center', justifyContent: 'center' },
});
