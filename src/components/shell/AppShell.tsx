import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppState } from '../../hooks/useAppStore';
import { OverlayHost } from '../overlays/OverlayHost';
import { AppTabs } from './AppTabs';
import { KeyboardBar } from './KeyboardBar';
import { NoticeBar } from './NoticeBar';
import { PurchaseGate } from './PurchaseGate';
import { ThemeProvider } from './ThemeProvider';

/** Keeps the splash screen until the fonts and the stored data are loaded. */
export function AppShell(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
  });
  const isReady =
    useAppState((state) => state.isHydrated) && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <OverlayHost>
            <PurchaseGate>
              <AppTabs />
            </PurchaseGate>
          </OverlayHost>
          <KeyboardBar />
          <NoticeBar />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
