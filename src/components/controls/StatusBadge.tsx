import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Colors } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../lib/results/summary';
import { Icon, type IconName } from './Icon';
import { Text, textStyles } from './Text';

const TONE_STYLES: Record<
  Tone,
  { color: keyof Colors; background: keyof Colors; icon?: IconName }
> = {
  good: { color: 'primary', background: 'primaryContainer', icon: 'check' },
  bad: { color: 'increase', background: 'increaseContainer', icon: 'alert-outline' },
  wet: { color: 'primary', background: 'primaryContainer', icon: 'water-outline' },
  neutral: { color: 'onSurfaceVariant', background: 'background' },
};

export function StatusBadge({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { color, background, icon } = TONE_STYLES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={textStyles.shrinking}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
