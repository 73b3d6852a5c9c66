import { useAppStore } from '../../hooks/useAppStore.js';
import { describeSyncStatus } from './describeSyncStatus.js';

export function useSyncStatus() {
  const status = useAppStore('syncStore', (state) => state);
  const isOnline = useAppStore('networkStore', (state) => state.isOnline);
  return describeSyncStatus(status, isOnline);
}
