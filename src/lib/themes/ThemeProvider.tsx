import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import {Appearance, useColorScheme} from 'react-native';

import {useServices} from '@sotto/lib/services/context';
import {useStoredState} from '@sotto/lib/storage/useStoredState';
import {useRequiredContext} from '@sotto/lib/useRequiredContext';

import {type ThemeColors, themeColors} from './colors';

export type ThemePreference = 'system' | keyof typeof themeColors;

const COLOR_SCHEMES = {
  system: 'auto',
  light: 'light',
  dark: 'dark',
  black: 'dark',
} as const;

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ActiveThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const {deviceStore} = useServices();
  const [preference, setPreference] = useStoredState<ThemePreference>(
    deviceStore,
    'themePreference',
    'system',
  );
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  // The system bars, the keyboard and the share sheet follow the app's color scheme.
  useEffect(() => {
    Appearance.setColorScheme(COLOR_SCHEMES[preference]);
  }, [preference]);

  const theme = useMemo(
    () => ({
      colors: themeColors[themeName],
      isDark: themeName !== 'light',
      preference,
      setPreference,
    }),
    [themeName, preference, setPreference],
  );

  return <ActiveThemeContext value={theme}>{children}</ActiveThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ActiveThemeContext, 'ActiveThemeContext');
}
