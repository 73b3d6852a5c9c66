import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Text } from '../../components/Text.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../domain/format.js';
import { formatWeekRange } from '../../domain/week/dateRanges.js';
import { hasLoggedActivity } from '../../domain/week/summarizeDays.js';
import { RhythmColumn } from '../week/RhythmColumn.js';
import { RhythmLegend } from '../week/RhythmLegend.js';

// Shared among the gaps, so that 30 columns fit as well as 7.
const TOTAL_GAP_WIDTH = 48;

function describeEntryCount(days, type, noun) {
  const count = days.flatMap((day) => day.entries).filter((entry) => entry.type === type).length;
  return count === 0 ? 'None logged' : formatCount(count, noun);
}

/** What the report on `days` will contain. */
export function ReportPreview({ days, now }) {
  const loggedDayCount = days.filter(hasLoggedActivity).length;

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text variant="subtitle" role="heading">
          {formatWeekRange(days[0].date, days.at(-1).date, now)}
        </Text>
        <RhythmLegend />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart of sleep and feeds over ${days.length} days`}
        style={[styles.chart, { gap: TOTAL_GAP_WIDTH / days.length }]}
      >
        {days.map((day) => (
          <RhythmColumn key={day.date} day={day} />
        ))}
      </View>
      <FeatureRow
        icon="table"
        title="Daily totals and averages"
        subtitle={`${loggedDayCount} of ${days.length} days logged`}
      />
      <FeatureRow
        icon={ENTRY_ICONS.temperature}
        accent="temperature"
        title="Temperatures"
        subtitle={describeEntryCount(days, 'temperature', 'reading')}
      />
      <FeatureRow
        icon={ENTRY_ICONS.solids}
        accent="solids"
        title="Solids"
        subtitle={describeEntryCount(days, 'solids', 'meal')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chart: { flexDirection: 'row', height: 216, marginBottom: SPACING.xs },
});
