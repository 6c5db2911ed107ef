import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { IconName } from './Icon';

const MODES = {
  primary: 'contained',
  tonal: 'contained-tonal',
  plain: 'text',
  destructive: 'contained',
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof MODES;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  // Without icons, two buttons still fit side by side on a small phone.
  const { isNarrow } = useWindowClass();
  return (
    <PaperButton
      mode={MODES[variant]}
      icon={isNarrow ? undefined : icon}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      loading={isBusy}
      accessibilityLabel={label}
      buttonColor={variant === 'destructive' ? colors.increase : undefined}
      maxFontSizeMultiplier={1.4}
      compact
      style={styles.button}
      contentStyle={[styles.content, isNarrow && styles.narrowContent]}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

/** Buttons side by side, or stacked where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 24, minWidth: 112 },
  content: { minHeight: 48, paddingHorizontal: SPACING.md },
  narrowContent: { paddingHorizontal: SPACING.xs },
  label: TYPOGRAPHY.strong,
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
