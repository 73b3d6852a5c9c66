import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { formatDecimal, formatVolumeNumber } from '../../domain/format.js';
import { usePreferences } from '../../hooks/usePreferences.js';

const ZERO_TOTALS = { feedCount: 0, bottleMl: 0, sleepMinutes: 0, diaperCount: 0 };

function listColumns({ feedCount, bottleMl, sleepMinutes, diaperCount }, preferences) {
  const bottleText = formatVolumeNumber(bottleMl, preferences);
  const sleepText = `${formatDecimal(sleepMinutes / 60, 1, preferences)} h`;
  return [
    { color: 'breast', value: feedCount, label: feedCount === 1 ? 'feed' : 'feeds' },
    { color: 'bottle', value: bottleText, label: preferences.unitVolume },
    { color: 'sleep', value: sleepText, label: 'sleep' },
    { color: 'diaper', value: diaperCount, label: diaperCount === 1 ? 'diaper' : 'diapers' },
  ];
}

/** `totals` is null while the day loads. */
export function TotalsCard({ totals }) {
  const columns = listColumns(totals ?? ZERO_TOTALS, usePreferences());
  const summary = columns.map(({ value, label }) => `${value} ${label}`).join(', ');

  return (
    <Card
      accessible
      role="group"
      aria-label={`Totals: ${totals ? summary : 'loading'}`}
      style={styles.card}
    >
      {columns.map(({ color, value, label }) => (
        <View key={color} style={styles.column}>
          <Text variant="title" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
            {totals ? value : '–'}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  column: { flex: 1, alignItems: 'center' },
});
