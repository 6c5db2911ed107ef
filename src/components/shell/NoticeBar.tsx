import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../constants/theme';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;

/** Appears at the top, where neither the keyboard nor a sheet covers it. */
export function NoticeBar(): ReactNode {
  const notice = useAppState((state) => state.notice);
  const { setNotice } = useActions();
  const { translate } = useFormatter();
  const insets = useSafeAreaInsets();
  const text = notice && translate(notice);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <Snackbar
      key={notice}
      visible
      duration={MIN_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS}
      onDismiss={() => setNotice(null)}
      wrapperStyle={{ top: insets.top }}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.field } });
