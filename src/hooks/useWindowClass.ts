import { useWindowDimensions } from 'react-native';
import { NARROW_WIDTH, TABLET_WIDTH } from '../constants/theme';

/** Large text makes a window narrow too. */
export function useWindowClass(): { isNarrow: boolean; isWide: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_WIDTH, isWide: width >= TABLET_WIDTH };
}
