import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge.js';
import { Text } from '../../components/Text.js';
import { describeTimeLeft } from '../../domain/soundFade.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNow } from '../../hooks/useNow.js';
import { useCurrentTrack } from './useCurrentTrack.js';

// The summary shares one row with two buttons, which limits the width of its text.
const MIN_WINDOW_WIDTH_FOR_BADGE = 375;
const MAX_SUMMARY_FONT_SCALE = 1.2;
const COUNTDOWN_INTERVAL_MS = 1000;

const STATUS_TEXTS = {
  stopped: 'Ready to play',
  playing: 'Playing, no timer',
  paused: 'Paused',
  expired: 'Timer ended',
  failed: 'Couldn’t play',
};

function TimeLeft({ deadline }) {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  return describeTimeLeft({ deadline, now });
}

/** The current track's icon, title and playback status. */
export function TrackSummary() {
  const track = useCurrentTrack();
  const status = useAppStore('soundStore', (state) => state.status);
  const deadline = useAppStore('soundStore', (state) => state.deadline);
  const { width, fontScale } = useWindowDimensions();
  const isBadgeVisible = width / fontScale >= MIN_WINDOW_WIDTH_FOR_BADGE;

  return (
    <View style={styles.row}>
      {isBadgeVisible && <IconBadge icon={track.icon} />}
      <View style={styles.texts}>
        <Text variant="subtitle" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {track.title}
        </Text>
        <Text
          variant="caption"
          color={status === 'failed' ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
        >
          {status === 'playing' && deadline ? (
            <TimeLeft deadline={deadline} />
          ) : (
            STATUS_TEXTS[status]
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
