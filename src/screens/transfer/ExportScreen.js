import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { countEntries } from '../../domain/countEntries.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useRecords } from '../../hooks/useRecords.js';
import { ActionFooter } from './ActionFooter.js';
import { EntryCountsCard } from './EntryCountsCard.js';
import { useChildChoice } from './useChildChoice.js';

export function ExportScreen() {
  const { child, childChips } = useChildChoice();
  const preferences = usePreferences();
  const shareExport = useAppStore('transferStore', (state) => state.shareExport);
  const { records: entries, status, reload } = useRecords('entries', { childId: child.id });
  const hasEntries = entries.length > 0;

  const footer = (
    <ActionFooter
      label="Share CSV file"
      icon="export-variant"
      isDisabled={!hasEntries}
      failureMessage="Couldn’t make the file. Check that your phone has free space, then try again."
      onPress={() => shareExport({ child, preferences })}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Export the log" />} footer={footer}>
      {childChips}
      {status === 'loading' && <LoadingState message="Opening the log…" />}
      {status === 'failed' && <ErrorState title="Couldn’t open the log" onRetry={reload} />}
      {status === 'ready' && !hasEntries && (
        <EmptyState
          pose="tired"
          title="Nothing to export yet"
          message="Log a feed, sleep or diaper first."
        />
      )}
      {hasEntries && (
        <>
          <EntryCountsCard caption={`${child.name}’s whole log`} counts={countEntries(entries)} />
          <Card>
            <FeatureRow
              icon="table"
              title="Opens in a spreadsheet"
              subtitle="One row an entry, with its note"
            />
            <FeatureRow
              icon="backup-restore"
              accent="diaper"
              title="Yours to keep"
              subtitle="Import it into Fennlet on any phone"
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
