import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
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

const MAX_WIDTH = 560;

/** Room for an error message under the focused field. */
const FOCUS_MARGIN = 56;

/** When the keyboard shrinks the sheet, scrolls the focused field back into view. */
function SheetScrollView({
  isKeyboardOpen,
  children,
}: {
  isKeyboardOpen: boolean;
  children: ReactNode;
}): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardOpen || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scrollView.current?.scrollTo({ y: Math.max(0, y + height + FOCUS_MARGIN - layout.height) }),
    );
  }

  return (
    <ScrollView ref={scrollView} onLayout={revealFocusedField} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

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
      contentContainerStyle={[styles.container, { width: Math.min(window.width, MAX_WIDTH) }]}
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
          <SheetScrollView isKeyboardOpen={keyboardHeight > 0}>{children}</SheetScrollView>
        )}
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end' },
  container: { alignSelf: 'center', borderRadius: RADIUS.sheet },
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
