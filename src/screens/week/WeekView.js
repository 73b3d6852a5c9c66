import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { DateStepper } from '../../components/DateStepper.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { SPACING } from '../../constants/theme.js';
import { MINUTE_MS } from '../../domain/time.js';
import { DAYS_PER_WEEK, formatWeekRange, getWeekLastDate } from '../../domain/week/dateRanges.js';
import { hasLoggedActivity } from '../../domain/week/summarizeDays.js';
import { useNow } from '../../hooks/useNow.js';
import { RhythmChart } from './RhythmChart.js';
import { useDaySummaries } from './useDaySummaries.js';
import { WeekAverages } from './WeekAverages.js';

/** The seven days around `date` (YYYY-MM-DD), compared with the seven before them. */
export function WeekView({ child, date, onChangeDate, onOpenDay }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const lastDate = getWeekLastDate(date, now);
  const twoWeeks = useDaySummaries({
    childId: child.id,
    lastDate,
    dayCount: 2 * DAYS_PER_WEEK,
    now,
  });
  const previousDays = twoWeeks.days.slice(0, DAYS_PER_WEEK);
  const days = twoWeeks.days.slice(DAYS_PER_WEEK);
  const isEmpty = twoWeeks.isReady && !days.some(hasLoggedActivity);

  const openTransferScreen = (screen) => navigation.navigate('Transfer', { screen });

  function renderContent() {
    if (twoWeeks.hasFailed) {
      return <ErrorState title="Couldn’t open this week" onRetry={twoWeeks.reload} />;
    }
    // The empty chart keeps the layout still while the next week loads.
    if (!twoWeeks.isReady) return <RhythmChart days={days} onOpenDay={onOpenDay} />;
    if (isEmpty) {
      return (
        <EmptyState
          pose="tired"
          title="Nothing logged this week."
          message="Log a few sleeps and feeds, and the daily rhythm appears here."
        >
          <Button
            label="Import from another app"
            icon="tray-arrow-down"
            variant="surface"
            accent="primary"
            onPress={() => openTransferScreen('Import')}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <RhythmChart days={days} onOpenDay={onOpenDay} />
        <WeekAverages days={days} previousDays={previousDays} />
      </>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.stepper}>
        <DateStepper
          label={formatWeekRange(days[0].date, lastDate, now)}
          date={lastDate}
          stepDays={DAYS_PER_WEEK}
          previousLabel="Previous week"
          nextLabel="Next week"
          onChangeDate={onChangeDate}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
      {!twoWeeks.hasFailed && !isEmpty && (
        <Button
          label="Report for the doctor"
          icon="file-document-outline"
          variant="surface"
          accent="primary"
          onPress={() => openTransferScreen('Report')}
          style={styles.reportButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepper: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  reportButton: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.md },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
