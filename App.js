import { useFonts } from 'expo-font';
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

// Stores subscribe to the database when created. React can repeat a first render and discard its
// state, so state would leave a second, signed-out set of stores reacting to every write.
const storesByServices = new WeakMap();

function getStores(services) {
  if (!storesByServices.has(services)) storesByServices.set(services, createStores(services));
  return storesByServices.get(services);
}

export function App({ services }) {
  const { SafeAreaProvider } = services;
  const stores = getStores(services);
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
