import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';
import { findRunningTimer } from '../../domain/entryQueries.js';
import { formatTime } from '../../domain/format.js';
import { getNapStatus } from '../../domain/log/napStatus.js';
import { findActiveTimer } from '../../domain/log/timers.js';
import { getMinutesBetween } from '../../domain/time.js';
import { useNow } from '../../hooks/useNow.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { EmptyNapCard, NapCard } from './NapCard.js';
import { EmptySleepCounter, SleepCounter } from './SleepCounter.js';
import { useStopTimer } from './useStopTimer.js';

function SleepingContent({ child, timer, now, isCompact }) {
  const preferences = usePreferences();
  const stopTimer = useStopTimer(timer);

  return (
    <>
      <SleepCounter
        sleep={timer}
        label="Sleeping for"
        minutes={getMinutesBetween(timer.startAt, now)}
        caption={`Fell asleep at ${formatTime(timer.startAt, preferences)}`}
        pose="tired"
        isCompact={isCompact}
      />
      <Button
        label={`${child.name} woke up`}
        icon="weather-sunny"
        variant="tonal"
        accent="sleep"
        onPress={stopTimer}
      />
    </>
  );
}

function AwakeContent({ child, entries, now, isCompact }) {
  const preferences = usePreferences();
  const napStatus = getNapStatus({ child, entries, now });

  if (napStatus) {
    return (
      <>
        <SleepCounter
          sleep={napStatus.lastSleep}
          label="Awake for"
          minutes={napStatus.awakeMinutes}
          caption={`Woke up at ${formatTime(napStatus.wokeAt, preferences)}`}
          pose={napStatus.phase === 'overdue' ? 'tired' : 'happy'}
          isCompact={isCompact}
        />
        <NapCard child={child} entries={entries} napStatus={napStatus} />
      </>
    );
  }
  // This timer is stale, and StaleTimerCards asks for its end.
  if (findRunningTimer(entries, 'sleep')) {
    return <EmptySleepCounter message="Not known yet" pose="unsure" isCompact={isCompact} />;
  }
  return (
    <>
      <EmptySleepCounter message="No recent sleep" pose="happy" isCompact={isCompact} />
      <EmptyNapCard child={child} />
    </>
  );
}

/** The time asleep with its stop button, or the time awake with the nap window. */
export function SleepCard({ child, entries, isCompact }) {
  const now = useNow();
  const timer = findActiveTimer(entries, 'sleep', now);

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {timer ? (
        <SleepingContent child={child} timer={timer} now={now} isCompact={isCompact} />
      ) : (
        <AwakeContent child={child} entries={entries} now={now} isCompact={isCompact} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  compactCard: { paddingBottom: SPACING.md },
});
