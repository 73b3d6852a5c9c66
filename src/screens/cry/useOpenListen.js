import { useNavigation } from '@react-navigation/native';
import { canStartRead } from '../../domain/cry/readAllowance.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';

/** Returns a function that opens Cry Listen, or the Paywall once the free reads are used. */
export function useOpenListen(childId) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useAppStore('settingsStore', (state) => state.settings);

  return () =>
    canStartRead(settings, clock.now())
      ? navigation.navigate('Cry', { screen: 'CryListen', params: { childId } })
      : navigation.navigate('Paywall', { reason: 'reads' });
}
