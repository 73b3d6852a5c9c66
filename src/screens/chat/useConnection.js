import { useEffect } from 'react';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useIsVisible } from '../../hooks/useIsVisible.js';

const SERVER_CHECK_INTERVAL_MS = 5000;

/** Returns 'signedOut', 'offline', 'unreachable' or 'ready', and polls an unreachable server. */
export function useConnection() {
  const isSignedIn = useAppStore('accountStore', (state) => state.isSignedIn);
  const isOnline = useAppStore('networkStore', (state) => state.isOnline);
  const isServerReachable = useAppStore('chatStore', (state) => state.isServerReachable);
  const checkServer = useAppStore('chatStore', (state) => state.checkServer);
  const shouldPoll = useIsVisible() && isOnline && !isServerReachable;

  useEffect(() => {
    if (!shouldPoll) return undefined;
    checkServer();
    const intervalId = setInterval(checkServer, SERVER_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldPoll, checkServer]);

  if (!isOnline) return 'offline';
  if (!isSignedIn) return 'signedOut';
  return isServerReachable ? 'ready' : 'unreachable';
}
