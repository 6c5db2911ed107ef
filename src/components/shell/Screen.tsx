import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useWindowClass } from '../../hooks/useWindowClass';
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

/** Keeps the focused field, with its error, above the keyboard. */
function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BAR_HEIGHT + 2 * SPACING.xl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.column}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

type ScrollBodyProps = {
  children: ReactNode;
  /** Follows `children` on a phone, and scrolls beside them on a tablet. */
  secondColumn: ReactNode;
};

export function ScrollBody({ children, secondColumn }: ScrollBodyProps): ReactElement {
  const { isWide } = useWindowClass();
  return (
    <View style={styles.columns}>
      <View style={styles.fill}>
        <ScrollColumn>
          {children}
          {!isWide && secondColumn}
        </ScrollColumn>
      </View>
      {isWide && (
        <View style={styles.secondColumn}>
          <ScrollColumn>{secondColumn}</ScrollColumn>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  secondColumn: { flex: 1, marginLeft: -SPACING.lg },
  column: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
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
