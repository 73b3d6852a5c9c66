import { findSoundTrack } from '../../constants/soundCatalog.js';
import { useAppStore } from '../../hooks/useAppStore.js';

/** Returns the track that is playing, or the one that was played last. */
export const useCurrentTrack = () =>
  useAppStore('soundStore', (state) => findSoundTrack(state.trackId));
