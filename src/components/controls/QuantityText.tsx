import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text, getMaxFontScale, textStyles, type TextVariant } from './Text';

type Props = { value: string; unit: string; variant: TextVariant; isSingleLine?: boolean };

/** A large number with its small unit, which moves to the next line if it must. */
export function QuantityText({ value, unit, variant, isSingleLine }: Props): ReactElement {
  const maxFontSizeMultiplier = isSingleLine ? 1.1 : getMaxFontScale(variant);
  return (
    <View style={[styles.row, !isSingleLine && styles.wrapping]}>
      <Text
        variant={variant}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[textStyles.numeric, textStyles.shrinking]}
      >
        {value}
      </Text>
      {unit !== '' && (
        <Text
          variant={variant === 'heading' ? 'caption' : 'detail'}
          color="onSurfaceVariant"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={textStyles.shrinking}
        >
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.xs },
  wrapping: { flexWrap: 'wrap' },
});
