import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Colors } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  value?: string;
  color?: keyof Colors;
  onPress: () => void;
  /** Makes the row one of a set of choices. */
  selection?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  hasChevron?: boolean;
};

function SelectionMark({ role, isChecked }: NonNullable<ListRowProps['selection']>): ReactNode {
  if (role === 'radio') return isChecked && <Icon name="check" color="primary" />;
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  color,
  onPress,
  selection,
  hasChevron,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      aria-label={[title, value].filter(Boolean).join(', ')}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && <Icon name={icon} color={color ?? 'primary'} />)}
      <View style={styles.text}>
        <Text variant={description === undefined ? 'body' : 'strong'} color={color}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="detail" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="onSurfaceVariant" style={styles.value}>
          {value}
        </Text>
      )}
      {selection && <SelectionMark {...selection} />}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
