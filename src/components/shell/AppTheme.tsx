import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { ThemeProvider, useTheme } from '@/design-system';
import { useThemePreference } from '@/hooks/use-profile';

/** Applies the theme to the surfaces that show between and behind screens. */
function SystemSurfaces({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.page, card: colors.card },
    };
  }, [scheme, colors]);

  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}

export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider preference={useThemePreference()}>
      <SystemSurfaces>{children}</SystemSurfaces>
    </ThemeProvider>
  );
}
