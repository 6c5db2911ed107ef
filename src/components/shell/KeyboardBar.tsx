import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useKeyboardSummary } from '../../hooks/useKeyboardSummary';
import { Chip } from '../controls/Chip';
import { Text } from '../controls/Text';

export const KEYBOARD_BAR_HEIGHT = 48;

function OpenKeyboardBar(): ReactNode {
  const colors = useColors();
  const { translate } = useFormatter();
  const summary = useKeyboardSummary();
  return (
    <KeyboardStickyView style={styles.position}>
      <View style={[styles.bar, summary !== null && { backgroundColor: colors.primaryContainer }]}>
        {summary !== null && (
          <Text
            variant="strong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.summary}
          >
            {summary}
          </Text>
        )}
        <Chip
          label={translate('common.done')}
          icon="keyboard-close-outline"
          onPress={Keyboard.dismiss}
        />
      </View>
    </KeyboardStickyView>
  );
}

/** Sits on the keyboard with the screen's main result and Done, which the iOS decimal pad lacks. */
export function KeyboardBar(): ReactNode {
  return useKeyboardState((keyboard) => keyboard.isVisible) && <OpenKeyboardBar />;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    height: KEYBOARD_BAR_HEIGHT,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  summary: { flex: 1 },
});
