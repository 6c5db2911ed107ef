import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { Text, textStyles } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
};

export function Chip({ label, onPress, icon, role = 'button', isChecked }: Props): ReactElement {
  const colors = useColors();
  const color = isChecked ? 'primary' : 'onSurface';
  const iconName = isChecked ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isChecked
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text variant="label" color={color} style={textStyles.shrinking}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among more options than a segmented control holds. */
export function ChipGroup<Value extends string>({
  label,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
