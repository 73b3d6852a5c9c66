import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** Loads the members, and again after each sync, so a caregiver who joins appears by themselves. */
export function useMembers() {
  const members = useAppStore('familyStore', (state) => state.members);
  const lastSyncedAt = useAppStore('syncStore', (state) => state.lastSyncedAt);
  const refresh = useAsyncAction(useAppStore('familyStore', (state) => state.refreshMembers));

  const refreshMembers = useEffectEvent(() => refresh.run());
  useEffect(() => {
    refreshMembers();
  }, [lastSyncedAt]);

  return { members, error: refresh.error, reload: refresh.run };
}
