import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls when it has no foreground activity, and so no screen to keep on.
export const createKeepAwake = () => ({
  activate: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(() => {}),
});
