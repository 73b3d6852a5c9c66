import { StyleSheet, View } from 'react-native';
import { StatCard } from '../../components/StatCard.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { describeDailyAverages } from '../../domain/week/dailyAverages.js';
import { usePreferences } from '../../hooks/usePreferences.js';

export function WeekAverages({ days, previousDays }) {
  const preferences = usePreferences();
  const averages = describeDailyAverages({ days, previousDays, preferences }).filter(
    (average) => average.valueText,
  );

  return (
    <View style={styles.grid}>
      {averages.map(({ key, entryType, label, valueText, changeText }) => (
        <View key={key} style={styles.cell}>
          <StatCard
            entryType={entryType}
            label={label}
            value={valueText}
            caption={changeText ?? 'No earlier week'}
          />
        </View>
      ))}
      <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.explanation}>
        {averages.length > 0
          ? 'Daily averages, against the week before. Today and days you didn’t log are left out.'
          : 'Averages appear after the first full day.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
  explanation: { width: '100%', paddingHorizontal: SPACING.lg },
});
