import { StatusBar } from 'expo-status-bar';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettingsStore } from '@/stores/settings.store';
import type { ThemeColors } from '@/theme/colors';
import { DARK_THEME, LIGHT_THEME, type AppTheme } from '@/theme/themes';

const AppThemeContext = createContext<AppTheme>(LIGHT_THEME);

export function AppThemeProvider({ children }: PropsWithChildren) {
  const themeMode = useSettingsStore(settings => settings.themeMode);
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </AppThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

export function useStyles<Styles>(
  buildStyles: (colors: ThemeColors) => Styles
): Styles {
  const { colors } = useAppTheme();
  return useMemo(() => buildStyles(colors), [buildStyles, colors]);
}
