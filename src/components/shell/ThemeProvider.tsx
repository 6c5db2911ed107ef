import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import { COLORS, FONTS, type Colors } from '../../constants/theme';
import { ColorsContext } from '../../hooks/useColors';

/** Assigns every Material color that Paper's default theme tints purple. */
function createPaperTheme(base: MD3Theme, colors: Colors, inverse: Colors): MD3Theme {
  const { surface, primary, onPrimary, primaryContainer } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onBackground: colors.onSurface,
      error: colors.increase,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

const THEMES = {
  light: {
    paper: createPaperTheme(MD3LightTheme, COLORS.light, COLORS.dark),
    navigation: {
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: COLORS.light.background },
    },
  },
  dark: {
    paper: createPaperTheme(MD3DarkTheme, COLORS.dark, COLORS.light),
    navigation: {
      ...DarkTheme,
      colors: { ...DarkTheme.colors, background: COLORS.dark.background },
    },
  },
};

/** Follows the system's light or dark mode. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorsContext.Provider value={COLORS[scheme]}>
      <PaperProvider theme={THEMES[scheme].paper}>
        <NavigationThemeProvider value={THEMES[scheme].navigation}>
          <StatusBar style="auto" />
          <View style={[styles.root, { backgroundColor: COLORS[scheme].background }]}>
            {children}
          </View>
        </NavigationThemeProvider>
      </PaperProvider>
    </ColorsContext.Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
