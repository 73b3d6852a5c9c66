import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { Text } from '../../components/Text.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { SPACING } from '../../constants/theme.js';
import { ENTRY_TYPE_LABELS } from '../../domain/log/describeEntry.js';
import { formatFullDateRange } from '../../domain/week/dateRanges.js';
import { formatEntryCount } from './formatEntryCount.js';

/** `counts` is the result of countEntries for at least one entry. */
export function EntryCountsCard({
  caption,
  counts: { entryCount, typeCounts, firstDate, lastDate },
}) {
  return (
    <Card>
      <View>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
        <Text variant="headline" role="heading">
          {formatEntryCount(entryCount)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatFullDateRange(firstDate, lastDate)}
        </Text>
      </View>
      <View role="list" style={styles.list}>
        {typeCounts.map(({ type, count }) => (
          <View
            key={type}
            accessible
            role="listitem"
            aria-label={`${ENTRY_TYPE_LABELS[type]}, ${count}`}
            style={styles.row}
          >
            <IconBadge icon={ENTRY_ICONS[type]} accent={type} size={32} />
            <Text style={styles.label}>{ENTRY_TYPE_LABELS[type]}</Text>
            <Text variant="subtitle">{count.toLocaleString()}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
