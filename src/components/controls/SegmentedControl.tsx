import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Text, textStyles } from './Text';
import { Touchable } from './Touchable';

export type ChoiceProps<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  values: readonly Value[];
  value: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && { backgroundColor: colors.surface }]}>
            <Text
              variant="label"
              color={option === value ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.5}
              style={textStyles.centered}
            >
              {getLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.field },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minHeight: TOUCH_TARGET,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.field - 3,
    paddingHorizontal: SPACING.xs,
  },
});
