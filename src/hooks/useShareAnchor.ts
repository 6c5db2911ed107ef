import { useWindowDimensions } from 'react-native';
import type { ShareAnchor } from '../lib/services';

/** The bottom center of the window, above the tab bar, where the share actions are. */
export function useShareAnchor(): ShareAnchor {
  const { width, height } = useWindowDimensions();
  return { x: width / 2, y: height - 140 };
}
