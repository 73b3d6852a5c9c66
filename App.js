import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FONT_ASSETS } from './src/constants/fonts.js';
import { StoresContext } from './src/hooks/useAppStore.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { useStartup } from './src/hooks/useStartup.js';
import { AppContainer } from './src/navigation/AppContainer.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { StartupErrorScreen } from './src/screens/errors/StartupErrorScreen.js';
import { createStores } from './src/store/createStores.js';

export function App({ services }) {
  const { SafeAreaProvider } = services;
  const [stores] = useState(() => createStores(services));
  const startup = useStartup({ services, stores });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  // The splash screen shows until AppContainer hides it.
  if (startup.status === 'loading' || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContainer>
                {startup.status === 'ready' ? (
                  <RootNavigator />
                ) : (
                  <StartupErrorScreen onRetry={startup.retry} />
                )}
              </AppContainer>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
