import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPOGRAPHY, type Colors } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type TextVariant = keyof typeof TYPOGRAPHY;

type Props = TextProps & { variant?: TextVariant; color?: keyof Colors };

/** Large type grows less than body type, as in the system's own text styles. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.value.fontSize ? 1.4 : 2;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}

export const textStyles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  shrinking: { flexShrink: 1 },
});
