import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { SpeakerButton } from './SpeakerButton.js';
import { TimerButton } from './TimerButton.js';
import { TrackSummary } from './TrackSummary.js';
import { VolumeSlider } from './VolumeSlider.js';

export function NowPlayingCard() {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TrackSummary />
        <SpeakerButton />
        <PlayPauseButton size={56} />
      </View>
      <View style={styles.row}>
        <VolumeSlider />
        <TimerButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
