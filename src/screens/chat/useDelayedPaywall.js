import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasProAccess } from '../../domain/subscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';

// Long enough to see the daily-limit message before the Paywall covers it.
const PAYWALL_DELAY_MS = 1500;

/** A scheduled Paywall does not open for a subscriber, or once another screen is focused. */
export function useDelayedPaywall() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const [isScheduled, setIsScheduled] = useState(false);

  const openPaywall = useEffectEvent(() => {
    setIsScheduled(false);
    if (navigation.isFocused() && !hasProAccess(settings, clock.now())) {
      navigation.navigate('Paywall', { reason: 'questions' });
    }
  });

  useEffect(() => {
    if (!isScheduled) return undefined;
    const timeoutId = setTimeout(() => openPaywall(), PAYWALL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isScheduled]);

  return {
    schedulePaywall: () => setIsScheduled(true),
    cancelPaywall: () => setIsScheduled(false),
  };
}
