import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Listens as soon as the screen mounts, and opens the result. `status` is 'starting', 'listening'
 * or a status of `listenForCry`.
 */
export function useListening(child) {
  const navigation = useNavigation();
  const { appState } = useServices();
  const listenForCry = useAppStore('listeningStore', (state) => state.listenForCry);
  const [status, setStatus] = useState('starting');
  const controllerRef = useRef(null);

  function discardAttempt() {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }

  function showOutcome({ read, status: nextStatus }) {
    if (read) {
      navigation.replace('CryResult', { childId: child.id, readId: read.id });
    } else if (nextStatus === 'limitReached') {
      navigation.getParent().replace('Paywall', { reason: 'reads' });
    } else {
      setStatus(nextStatus);
    }
  }

  function startListening({ shouldPrompt = false } = {}) {
    discardAttempt();
    const controller = new AbortController();
    controllerRef.current = controller;
    const onStart = () => setStatus('listening');
    listenForCry({ child, shouldPrompt, signal: controller.signal, onStart }).then((outcome) => {
      if (controllerRef.current === controller) showOutcome(outcome);
    });
  }

  const startFromEffect = useEffectEvent(startListening);

  useEffect(() => {
    startFromEffect();
    return discardAttempt;
  }, []);

  // A closing screen stays mounted during its transition, and a covered one until it is closed.
  useEffect(() => navigation.addListener('beforeRemove', discardAttempt), [navigation]);
  useEffect(
    () => navigation.addListener('blur', () => controllerRef.current?.abort()),
    [navigation],
  );

  // The parent returns from the system settings, where the permission may have changed.
  useEffect(() => {
    if (status !== 'denied') return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) startFromEffect();
    });
  }, [appState, status]);

  return { status, startListening };
}
