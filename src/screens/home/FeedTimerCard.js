import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { SPACING } from '../../constants/theme.js';
import { formatTime } from '../../domain/format.js';
import { SIDE_LABELS } from '../../domain/log/describeEntry.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { Stopwatch } from '../log/Stopwatch.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { useStopTimer } from './useStopTimer.js';

export function FeedTimerCard({ timer }) {
  const preferences = usePreferences();
  const { openEntry } = useOpenEntrySheet();
  const stopTimer = useStopTimer(timer);
  const sideLabel = SIDE_LABELS[timer.side] ?? 'Breast';

  return (
    <View style={styles.fill}>
      <Card style={styles.card}>
        <Touchable
          label={`Feeding since ${formatTime(timer.startAt, preferences)}, ${sideLabel}`}
          onPress={() => openEntry(timer)}
          style={styles.summary}
        >
          <IconBadge icon={ENTRY_ICONS.breast} accent="breast" size={30} />
          <View style={styles.fill}>
            <Stopwatch
              startAt={timer.startAt}
              variant="title"
              color="breast"
              maxFontSizeMultiplier={1.2}
            />
            <Text variant="footnote" color="onSurfaceVariant">
              {sideLabel}
            </Text>
          </View>
        </Touchable>
        <Button
          label="Stop"
          accessibilityLabel="Stop feed"
          icon="stop"
          variant="tonal"
          accent="breast"
          isCompact
          onPress={stopTimer}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
});
