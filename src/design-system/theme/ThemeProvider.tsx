import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '../tokens/semantic';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { scheme: 'dark', colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  preference: Theme['scheme'] | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
