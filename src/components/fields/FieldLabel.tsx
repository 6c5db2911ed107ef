import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { Icon } from '../controls/Icon';
import { Text, textStyles } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type Props = { label: string; fullLabel: string; isLarge: boolean; onPress?: () => void };

/** Extends a selector's touch target to 44 points without making the field taller. */
const SELECTOR_HIT_SLOP = { top: 20, left: 10, right: 10 };

export function FieldLabel({ label, fullLabel, isLarge, onPress }: Props): ReactElement {
  const { translate } = useFormatter();
  if (!onPress) {
    return (
      <Text variant="caption" color="onSurfaceVariant" aria-hidden style={styles.label}>
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`${translate('field.changeProperty')}: ${fullLabel}`}
      onPress={onPress}
      hitSlop={SELECTOR_HIT_SLOP}
      style={[styles.label, styles.selector, isLarge && styles.largeSelector]}
    >
      <Text variant={isLarge ? 'label' : 'caption'} color="primary" style={textStyles.shrinking}>
        {label}
      </Text>
      <Icon name="chevron-down" size={isLarge ? 18 : 16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 6, marginBottom: -SPACING.sm },
  selector: { flexDirection: 'row', alignItems: 'center', gap: 2, zIndex: 1 },
  largeSelector: { justifyContent: 'space-between', paddingTop: SPACING.md, marginBottom: 0 },
});
