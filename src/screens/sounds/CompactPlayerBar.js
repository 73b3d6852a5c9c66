import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { TrackSummary } from './TrackSummary.js';
import { useCurrentTrack } from './useCurrentTrack.js';

/** Controls a playing or paused sound from the other tabs. */
export function CompactPlayerBar({ onOpen }) {
  const colors = useColors();
  const track = useCurrentTrack();
  const status = useAppStore('soundStore', (state) => state.status);
  const stopPlayback = useAppStore('soundStore', (state) => state.stopPlayback);

  if (status !== 'playing' && status !== 'paused') return null;

  return (
    <View style={[styles.bar, { borderBottomColor: colors.outline }]}>
      <Touchable
        label={`${track.title}, ${status}. Open Sounds`}
        pressedScale={0.98}
        onPress={() => onOpen()}
        style={styles.summary}
      >
        <TrackSummary />
      </Touchable>
      <IconButton icon="stop" label="Stop sound" variant="muted" onPress={stopPlayback} />
      <PlayPauseButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  summary: { flex: 1, flexDirection: 'row' },
});
