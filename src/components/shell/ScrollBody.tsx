import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';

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
      <View style={styles.firstColumn}>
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
  columns: { flex: 1, flexDirection: 'row' },
  firstColumn: { flex: 1 },
  secondColumn: { flex: 1, marginLeft: -SPACING.lg },
  column: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
