import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

/** The number that a state or step has on the chart. */
export function NumberBadge({
  number,
  isChecked,
}: {
  number: number;
  isChecked?: boolean;
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().primary }]}>
      {isChecked ? (
        <Icon name="check" size={18} color="onPrimary" />
      ) : (
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    height: 28,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
