import { IconButton } from '../../components/IconButton.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useCurrentTrack } from './useCurrentTrack.js';

export function PlayPauseButton({ size }) {
  const track = useCurrentTrack();
  const isPlaying = useAppStore('soundStore', (state) => state.status === 'playing');
  const toggleTrack = useAppStore('soundStore', (state) => state.toggleTrack);

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={`${isPlaying ? 'Pause' : 'Play'} ${track.title}`}
      variant="primary"
      size={size}
      onPress={() => toggleTrack(track.id)}
    />
  );
}
