import { format } from 'date-fns/format';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { DateStepper } from '../../components/DateStepper.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { computeDayTotals } from '../../domain/dayTotals.js';
import { formatDate, formatRelativeDate } from '../../domain/format.js';
import { computeTimelineLayout } from '../../domain/log/timelineLayout.js';
import { MINUTE_MS, parseCalendarDate } from '../../domain/time.js';
import { useEntryRange } from '../../hooks/useEntryRange.js';
import { useNow } from '../../hooks/useNow.js';
import { ADD_BUTTON_CLEARANCE, AddEntryButton } from './AddEntryButton.js';
import { Timeline } from './Timeline.js';
import { getRowHeight } from './TimelineItem.js';
import { TotalsCard } from './TotalsCard.js';

const HOUR_HEIGHT = 60;
// The characters that fit on one line of the date stepper on a small phone.
const MAX_DAY_LABEL_LENGTH = 21;

/** Returns "Today, 9 January", "Yesterday, 8 January" or "Wed, 24 Sep 2025". */
function formatDayLabel(date, now) {
  const day = parseCalendarDate(date);
  const dateText = formatDate(day, now);
  const relativeText = formatRelativeDate(day, now);
  const label = `${relativeText === dateText ? format(day, 'EEE') : relativeText}, ${dateText}`;
  if (label.length <= MAX_DAY_LABEL_LENGTH) return label;
  return label.replace(format(day, 'MMMM'), format(day, 'MMM'));
}

function DayEntries({ child, entries, date, now }) {
  const layout = computeTimelineLayout({
    entries,
    date,
    now,
    hourHeight: HOUR_HEIGHT,
    getRowHeight,
  });
  if (layout.items.length > 0) return <Timeline child={child} date={date} layout={layout} />;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.emptyContent}>
      <EmptyState mascotSize={104} title="Nothing logged this day." message="Tap + to add." />
    </ScrollView>
  );
}

export function DayView({ child, date, onChangeDate }) {
  const now = useNow(MINUTE_MS);
  const { entries, hasFailed, reload } = useEntryRange({
    childId: child.id,
    firstDate: date,
    lastDate: date,
  });

  return (
    <>
      <DateStepper
        label={formatDayLabel(date, now)}
        date={date}
        previousLabel="Previous day"
        nextLabel="Next day"
        onChangeDate={onChangeDate}
      />
      {hasFailed ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.errorContent}>
          <ErrorState title="Couldn’t open this day" onRetry={reload} />
        </ScrollView>
      ) : (
        <>
          <TotalsCard totals={entries && computeDayTotals({ entries, date, now })} />
          <Card style={styles.timelineCard}>
            {entries ? (
              <DayEntries child={child} entries={entries} date={date} now={now} />
            ) : (
              <LoadingState message="Opening this day" />
            )}
            <AddEntryButton child={child} entries={entries ?? []} date={date} now={now} />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timelineCard: { flex: 1, padding: 0, overflow: 'hidden' },
  errorContent: { flexGrow: 1 },
  emptyContent: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE },
});
