import { findDuplicateTimers } from '../../domain/duplicateTimers.js';
import { DAY_MS } from '../../domain/time.js';

const TIMER_SEARCH_DAY_COUNT = 35;

/** The new version is only 1 ms later than `record`, so a caregiver's concurrent edit wins. */
const replaceIfUnchanged = (database, collection, record, replacement) =>
  database.updateRecord(
    collection,
    record.id,
    (storedRecord) => (storedRecord.updatedAt === record.updatedAt ? replacement : null),
    new Date(record.updatedAt),
  );

/** Merges the running timers that two phones started for the same event into the earlier one. */
async function mergeDuplicateTimers({ database, clock }) {
  const from = new Date(clock.now() - TIMER_SEARCH_DAY_COUNT * DAY_MS);
  const duplicates = findDuplicateTimers(await database.listRecords('entries', { from }));
  if (!duplicates) return;
  const { earlierTimer, laterTimer, mergedNote: note } = duplicates;
  const { id, childId } = laterTimer;
  const tombstone = { id, childId, deletedAt: clock.now().toISOString() };

  if (laterTimer.note) {
    await replaceIfUnchanged(database, 'entries', earlierTimer, { ...earlierTimer, note });
  }
  await replaceIfUnchanged(database, 'entries', laterTimer, tombstone);
  await mergeDuplicateTimers({ database, clock });
}

/** Restores a "Born" date that a concurrent edit of the milestone on another phone overwrote. */
async function alignBirthMilestones({ database }) {
  const children = await database.listRecords('children');
  const syncedChildren = children.filter((child) => !child.isPending && !child.syncError);

  for (const { id: childId, birthDate } of syncedChildren) {
    const milestones = await database.listRecords('milestones', { childId });
    const milestone = milestones.find(({ isBirth, isPending }) => isBirth && !isPending);
    if (!milestone || milestone.date === birthDate) continue;
    await replaceIfUnchanged(database, 'milestones', milestone, { ...milestone, date: birthDate });
  }
}

/** Repairs the rules that span several records, which two phones can break between them. */
export async function reconcileRecords(services) {
  await mergeDuplicateTimers(services);
  await alignBirthMilestones(services);
}
