import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { OverlayContext, type Overlay } from '../../hooks/useOverlay';

type Entry = { key: number; element: ReactElement };

const FADE_IN = FadeIn.duration(140);

/** Renders the open sheets and dialogs above `children`, and hides what they cover from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<Entry[]>([]);
  const nextKey = useRef(0);
  const overlay = useMemo<Overlay>(
    () => ({
      open(element) {
        Keyboard.dismiss();
        const key = nextKey.current++;
        setEntries((previous) => [...previous, { key, element }]);
      },
      close: () => setEntries((previous) => previous.slice(0, -1)),
    }),
    [],
  );

  return (
    <OverlayContext.Provider value={overlay}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {entries.map(({ key, element }, index) => (
        <Animated.View
          key={key}
          entering={FADE_IN}
          aria-hidden={index < entries.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </Animated.View>
      ))}
    </OverlayContext.Provider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
