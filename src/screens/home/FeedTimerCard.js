import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { formatTime } from '../../domain/format.js';
import { SIDE_LABELS } from '../../domain/log/describeEntry.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { Stopwatch } from '../log/Stopwatch.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { useStopTimer } from './useStopTimer.js';

const STOP_BUTTON_SIZE = 52;
const CAPTION_PROPS = { variant: 'caption', color: 'onSurfaceVariant', maxFontSizeMultiplier: 1.2 };

export function FeedTimerCard({ timer }) {
  const preferences = usePreferences();
  const { openEntry } = useOpenEntrySheet();
  const stopTimer = useStopTimer(timer);
  const sideLabel = SIDE_LABELS[timer.side] ?? 'Breast';

  return (
    <View style={styles.column}>
      <Card style={styles.card}>
        <Touchable
          label={`Feeding since ${formatTime(timer.startAt, preferences)}, ${sideLabel}`}
          onPress={() => openEntry(timer)}
          style={styles.fill}
        >
          <Text {...CAPTION_PROPS}>Feeding</Text>
          <Stopwatch
            startAt={timer.startAt}
            variant="title"
            color="breast"
            maxFontSizeMultiplier={1.1}
          />
          <Text {...CAPTION_PROPS}>{sideLabel}</Text>
        </Touchable>
        <IconButton
          icon="stop"
          label="Stop feed"
          variant="tonal"
          accent="breast"
          size={STOP_BUTTON_SIZE}
          onPress={stopTimer}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga grows an item from its minWidth, so it must equal that of the Touchable beside it.
  column: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
