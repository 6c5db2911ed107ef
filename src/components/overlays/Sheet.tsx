import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useOverlay } from '../../hooks/useOverlay';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';
import { KEYBOARD_BAR_HEIGHT } from '../shell/KeyboardBar';

type Props = {
  title: string;
  children: ReactNode;
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onDismiss?: () => void;
  /** The sheet takes its full height, and `children` do their own scrolling. */
  hasList?: boolean;
};

/** A bottom sheet that stays above the keyboard. Android's back button dismisses it. */
export function Sheet({
  title,
  children,
  leading,
  footer,
  onDismiss,
  hasList,
}: Props): ReactElement {
  const colors = useColors();
  const { translate } = useFormatter();
  const overlay = useOverlay();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const dismiss = onDismiss ?? overlay.close;
  const maxHeight = window.height - insets.top - keyboardHeight - SPACING.xl;

  return (
    <Modal
      visible
      onDismiss={dismiss}
      overlayAccessibilityLabel={translate('common.close')}
      style={[styles.position, { marginBottom: keyboardHeight }]}
      contentContainerStyle={styles.container}
    >
      <View
        style={[
          styles.sheet,
          hasList ? { height: maxHeight } : { maxHeight },
          {
            backgroundColor: colors.background,
            paddingBottom: keyboardHeight > 0 ? KEYBOARD_BAR_HEIGHT : insets.bottom,
          },
        ]}
      >
        <View style={styles.header}>
          {leading}
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={translate('common.close')} onPress={dismiss} />
        </View>
        {hasList ? (
          <View style={[styles.content, styles.list]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end' },
  container: { width: '100%', maxWidth: 560, alignSelf: 'center', borderRadius: RADIUS.sheet },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: 20,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  list: { flex: 1 },
});
