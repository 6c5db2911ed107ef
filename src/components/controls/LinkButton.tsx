import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text, textStyles } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; icon?: IconName; onPress: () => void; accessibilityLabel?: string };

/** A secondary action inside a card. */
export function LinkButton({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
}: Props): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={17} color="primary" />}
      <Text variant="label" color="primary" style={textStyles.shrinking}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
  },
});
