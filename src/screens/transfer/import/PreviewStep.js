import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { EntryCountsCard } from '../EntryCountsCard.js';
import { formatEntryCount } from '../formatEntryCount.js';
import { ImportFrame } from './ImportFrame.js';
import { PickFilesButton } from './PickFilesButton.js';
import { ImportNotesCard, SkippedRowsCard } from './PreviewDetails.js';
import { RejectedFiles } from './RejectedFiles.js';

const NewEntries = ({ child, summary }) => (
  <>
    {summary.firstDate < child.birthDate && (
      <Banner
        tone="warning"
        message={`Some entries are from before ${child.name} was born. Check that this is the right child.`}
      />
    )}
    <EntryCountsCard
      caption={`From ${summary.appNames.join(' and ')}, for ${child.name}`}
      counts={summary}
    />
    <ImportNotesCard summary={summary} />
  </>
);

function NoNewEntries({ child, summary: { duplicateCount } }) {
  const message =
    duplicateCount > 0
      ? `${child.name}’s log already has the ${formatEntryCount(duplicateCount)} in this export.`
      : 'This export has no entries that Fennlet can use.';
  return (
    <EmptyState
      pose={duplicateCount > 0 ? 'happy' : 'unsure'}
      title="Nothing new to add"
      message={message}
    />
  );
}

export function PreviewStep({ child, summary, rejectedFiles }) {
  const confirmImport = useAppStore('transferStore', (state) => state.confirmImport);
  const hasNewEntries = summary.entryCount > 0;
  const Overview = hasNewEntries ? NewEntries : NoNewEntries;
  useAnnouncement(`${formatEntryCount(summary.entryCount)} to add`);

  const footer = hasNewEntries ? (
    <Button label={`Import ${formatEntryCount(summary.entryCount)}`} onPress={confirmImport} />
  ) : (
    <PickFilesButton childId={child.id} />
  );

  return (
    <ImportFrame footer={footer}>
      <RejectedFiles rejectedFiles={rejectedFiles} />
      <Overview child={child} summary={summary} />
      <SkippedRowsCard skippedGroups={summary.skippedGroups} />
    </ImportFrame>
  );
}
