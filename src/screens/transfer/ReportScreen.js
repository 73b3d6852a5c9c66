import { useState } from 'react';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { REPORT_DAY_COUNTS } from '../../domain/report/buildReportHtml.js';
import { MINUTE_MS, toCalendarDate } from '../../domain/time.js';
import { hasLoggedActivity } from '../../domain/week/summarizeDays.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNow } from '../../hooks/useNow.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useDaySummaries } from '../week/useDaySummaries.js';
import { ActionFooter } from './ActionFooter.js';
import { ReportPreview } from './ReportPreview.js';
import { useChildChoice } from './useChildChoice.js';

const PERIOD_OPTIONS = REPORT_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function ReportScreen() {
  const { child, childChips } = useChildChoice();
  const [dayCount, setDayCount] = useState(REPORT_DAY_COUNTS[0]);
  const now = useNow(MINUTE_MS);
  const preferences = usePreferences();
  const shareReport = useAppStore('transferStore', (state) => state.shareReport);
  const { days, isReady, hasFailed, reload } = useDaySummaries({
    childId: child.id,
    lastDate: toCalendarDate(now),
    dayCount,
    now,
  });
  const hasActivity = days.some(hasLoggedActivity);

  const footer = (
    <>
      <ChoiceButtons
        label="Period"
        variant="surface"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <ActionFooter
        label="Share PDF"
        icon="export-variant"
        isDisabled={!hasActivity}
        failureMessage="Couldn’t make the report. Check that your phone has free space, then try again."
        onPress={() => shareReport({ child, dayCount, preferences })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Report for the doctor" />} footer={footer}>
      {childChips}
      {!isReady && !hasFailed && <LoadingState message="Opening the log…" />}
      {hasFailed && <ErrorState title="Couldn’t open the log" onRetry={reload} />}
      {hasActivity && <ReportPreview days={days} now={now} />}
      {isReady && !hasActivity && (
        <EmptyState
          pose="tired"
          title="Nothing to report yet"
          message={`There are no entries in the last ${dayCount} days. Log a feed, sleep or diaper first.`}
        />
      )}
    </Screen>
  );
}
