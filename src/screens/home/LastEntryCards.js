import { StyleSheet, View } from 'react-native';
import { StatCard } from '../../components/StatCard.js';
import { SPACING } from '../../constants/theme.js';
import { findLastEntry, findLastFeed } from '../../domain/entryQueries.js';
import { describeEntry, DIAPER_KIND_LABELS } from '../../domain/log/describeEntry.js';
import { formatTimeSince } from '../../domain/log/elapsedTime.js';
import { findActiveTimer } from '../../domain/log/timers.js';
import { useNow } from '../../hooks/useNow.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { FeedTimerCard } from './FeedTimerCard.js';

/** Opens `entry`, or a new entry of `defaultType` when there is none. */
function LastEntryCard({ childId, entry, caption, defaultType, now, ...cardProps }) {
  const { openEntry, openNewEntry } = useOpenEntrySheet();

  if (!entry) {
    return (
      <StatCard
        entryType={defaultType}
        {...cardProps}
        value="Not logged"
        caption="Tap to log one"
        onPress={() => openNewEntry({ childId, type: defaultType })}
      />
    );
  }
  return (
    <StatCard
      entryType={entry.type}
      {...cardProps}
      value={formatTimeSince(entry.startAt, now)}
      caption={caption}
      onPress={() => openEntry(entry)}
    />
  );
}

/** The last feed, or its timer while it runs, beside the last diaper. */
export function LastEntryCards({ child, entries, isCompact }) {
  const now = useNow();
  const preferences = usePreferences();
  const feedTimer = findActiveTimer(entries, 'breast', now);
  const lastFeed = findLastFeed(entries);
  const lastDiaper = findLastEntry(entries, 'diaper');

  return (
    <View style={styles.row}>
      {feedTimer ? (
        <FeedTimerCard timer={feedTimer} />
      ) : (
        <LastEntryCard
          childId={child.id}
          label="Last feed"
          entry={lastFeed}
          caption={lastFeed && describeEntry(lastFeed, preferences)}
          defaultType="breast"
          isCompact={isCompact}
          now={now}
        />
      )}
      <LastEntryCard
        childId={child.id}
        label="Last diaper"
        entry={lastDiaper}
        caption={DIAPER_KIND_LABELS[lastDiaper?.diaperKind]}
        defaultType="diaper"
        isCompact={isCompact}
        now={now}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
});
