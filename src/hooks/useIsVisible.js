import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

/** True while the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsVisible() {
  const { appState } = useServices();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      const unsubscribeFunctions = [
        appState.subscribe(onChange),
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    },
    [appState, navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => appState.isActive() && (navigation?.isFocused() ?? true),
  );
}
