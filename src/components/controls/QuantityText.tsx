import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text, textStyles, type TextVariant } from './Text';

type Props = { value: string; unit: string; variant: TextVariant };

/** A large number with its small unit, which moves to the next line if it must. */
export function QuantityText({ value, unit, variant }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={variant} style={[textStyles.numeric, textStyles.shrinking]}>
        {value}
      </Text>
      {unit !== '' && (
        <Text
          variant={variant === 'heading' ? 'caption' : 'detail'}
          color="onSurfaceVariant"
          style={textStyles.shrinking}
        >
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.xs, flexWrap: 'wrap' },
});
