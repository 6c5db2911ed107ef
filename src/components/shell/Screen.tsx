import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TABLET_WIDTH } from '../../constants/theme';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StatusBanners } from './StatusBanners';

type Props = ScreenHeaderProps & { children: ReactNode; footer?: ReactNode };

/** The frame of every screen: header, status banners, body, and the main actions at the bottom. */
export function Screen({ children, footer, ...headerProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <StatusBanners />
      <View style={styles.fill}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

type ScrollBodyProps = {
  children: ReactNode;
  /** Follows `children` on a phone, and stands beside them on a tablet. */
  secondColumn?: ReactNode;
};

/** A screen body that scrolls and keeps the focused field, with its error, above the keyboard. */
export function ScrollBody({ children, secondColumn }: ScrollBodyProps): ReactElement {
  const hasColumns = useIsWide() && secondColumn !== undefined;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BAR_HEIGHT + 2 * SPACING.xl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.body, hasColumns && styles.columns]}
    >
      <View style={[styles.column, hasColumns && styles.fill]}>{children}</View>
      {secondColumn && (
        <View style={[styles.column, hasColumns && styles.fill]}>{secondColumn}</View>
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  column: { gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
