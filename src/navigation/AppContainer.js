import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { ModalHost } from '../components/ModalPortal.js';
import { NoticeLifecycle } from '../components/NoticeLifecycle.js';
import { DAY_THEME, NIGHT_THEME } from '../constants/theme.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useServices } from '../hooks/useServices.js';
import { CrashScreen } from '../screens/errors/CrashScreen.js';

function useAppliedTheme() {
  const { appearance } = useServices();
  const themeSetting = useAppStore('settingsStore', (state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isNight = themeSetting === 'automatic' ? systemScheme === 'dark' : themeSetting === 'night';
  const theme = isNight ? NIGHT_THEME : DAY_THEME;

  useEffect(() => {
    appearance.setTheme(themeSetting);
  }, [appearance, themeSetting]);

  useEffect(() => {
    appearance.setBackgroundColor(theme.colors.background);
    appearance.hideSplash();
  }, [appearance, theme]);

  return theme;
}

/** Gives `children` the theme, navigation, portals, notices and an error boundary. */
export function AppContainer({ children }) {
  const theme = useAppliedTheme();
  const navigationTheme = useMemo(() => {
    const { background, surface, primary, onSurface, outline } = theme.colors;
    const colors = {
      ...DefaultTheme.colors,
      background,
      primary,
      card: surface,
      text: onSurface,
      border: outline,
    };
    return { ...DefaultTheme, dark: theme.dark, colors };
  }, [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NoticeLifecycle />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <NavigationContainer theme={navigationTheme}>
          <ModalHost>{children}</ModalHost>
        </NavigationContainer>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
