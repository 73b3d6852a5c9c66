import { readSyncState, updateSyncState } from './syncState.js';

// Children come last, so that a new phone leaves onboarding only when their log is complete.
const PULL_ORDER = ['entries', 'reads', 'milestones', 'children'];

/** Stores each page, then awaits `onPageStored(page)`. */
export async function pullCollection({
  database,
  client,
  collection,
  sinceRevision = 0,
  onPageStored,
}) {
  let page = { revision: sinceRevision, hasMore: true };
  while (page.hasMore) {
    page = await client.pullPage(collection, page.revision);
    if (page.records.length > 0) await database.applyRemoteRecords(collection, page.records);
    await onPageStored?.(page);
  }
}

/** Pulls every change since the cursors. A first pull reports `{ pulledCount, totalCount }`. */
export async function pullChangedRecords({ database, client, onRestoreProgress }) {
  const cursors = { ...(await readSyncState(database)).cursors };
  const isRestore = PULL_ORDER.some((collection) => cursors[collection] === undefined);
  const totalCount = isRestore ? await client.countRecords() : 0;
  let pulledCount = 0;

  for (const collection of PULL_ORDER) {
    await pullCollection({
      database,
      client,
      collection,
      sinceRevision: cursors[collection],
      async onPageStored({ records, revision }) {
        if (revision === cursors[collection]) return;
        cursors[collection] = revision;
        await updateSyncState(database, { cursors });
        pulledCount = Math.min(pulledCount + records.length, totalCount);
        if (totalCount > 0) onRestoreProgress({ pulledCount, totalCount });
      },
    });
  }
}
