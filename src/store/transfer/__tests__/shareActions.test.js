import { createFakePickedFile } from '../../../../dev/fakeDocuments.js';
import { METRIC_PREFERENCES } from '../../../../test/preferences.js';
import { buildChild, buildEntry } from '../../../../test/records.js';
import { startTransferApp } from '../../../../test/startTransferApp.js';

const SHARE_OPTIONS = { child: buildChild(), dayCount: 7, preferences: METRIC_PREFERENCES };

const readSharedFile = ({ services }) =>
  services.documents.outputFiles.get(services.sharing.sharedFiles[0].uri);

test.each([
  ['shareExport', 'file:///cache/Mia-log-2026-01-09.csv', 'text/csv'],
  ['shareReport', 'file:///cache/Mia-report-2026-01-09.pdf', 'application/pdf'],
])('%s opens the share sheet with %s', async (actionName, uri, mimeType) => {
  const app = await startTransferApp();
  await app.getState()[actionName](SHARE_OPTIONS);
  expect(app.services.sharing.sharedFiles).toMatchObject([{ uri, mimeType }]);
});

test('an export omits the entries of other children', async () => {
  const twinEntry = buildEntry({ childId: '22222222-2222-4222-8222-222222222222' });
  const app = await startTransferApp({ entries: [buildEntry(), twinEntry] });
  await app.getState().shareExport(SHARE_OPTIONS);
  expect(readSharedFile(app)).not.toContain(twinEntry.id);
});

test('an export adds nothing to the same child, even after an edit', async () => {
  const entry = buildEntry();
  const app = await startTransferApp({ entries: [entry] });
  await app.getState().shareExport(SHARE_OPTIONS);
  await app.services.database.saveRecord('entries', { ...entry, diaperKind: 'dirty' });

  const { summary } = await app.pickFiles(createFakePickedFile('log.csv', readSharedFile(app)));
  expect(summary).toMatchObject({ entryCount: 0, duplicateCount: 1 });
});

test('a report includes a sleep that began before its first day', async () => {
  const sleep = buildEntry({
    type: 'sleep',
    startAt: '2026-01-02T22:00',
    endAt: '2026-01-03T05:17',
  });
  const app = await startTransferApp({ entries: [sleep] });
  await app.getState().shareReport(SHARE_OPTIONS);
  expect(readSharedFile(app)).toContain('5 h 17 min');
});

test('deleting a child deletes the last shared file', async () => {
  const app = await startTransferApp();
  await app.getState().shareExport(SHARE_OPTIONS);
  await app.services.database.deleteRecords('children', [buildChild()]);
  expect(app.services.documents.outputFiles.size).toBe(0);
});
