import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
