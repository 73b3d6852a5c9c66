import { createFakePickedFile } from '../../../../dev/fakeDocuments.js';
import { createSampleExport } from '../../../../dev/sampleExport.js';
import { readImportFixture } from '../../../../test/importFiles.js';
import { buildEntry, CHILD_ID } from '../../../../test/records.js';
import { startTransferApp } from '../../../../test/startTransferApp.js';

const SIX_ENTRY_FILE = createFakePickedFile(
  'huckleberry.csv',
  readImportFixture('huckleberry.csv'),
);
const FOUR_ENTRY_FILE = createFakePickedFile('nara.csv', readImportFixture('nara.csv'));
const LONG_FILE = createFakePickedFile(
  'long.csv',
  createSampleExport({ rowCount: 1250, now: new Date('2026-01-01') }),
);

async function startInterruptedImport() {
  const app = await startTransferApp();
  const { database } = app.services;
  const { saveRecords } = database;
  jest
    .spyOn(database, 'saveRecords')
    .mockImplementationOnce(saveRecords)
    .mockRejectedValueOnce(new Error('storage is full'));
  await app.importFiles(LONG_FILE);
  return app;
}

describe('import', () => {
  test('stores the previewed entries', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE, FOUR_ENTRY_FILE);
    expect(await app.listEntries()).toHaveLength(10);
  });

  test('finds nothing new the second time', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    expect((await app.pickFiles(SIX_ENTRY_FILE)).summary).toMatchObject({
      entryCount: 0,
      duplicateCount: 6,
    });
  });

  test('does not replace an entry that was edited since', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    const [entry] = await app.listEntries();
    await app.services.database.saveRecord('entries', { ...entry, note: 'Edited' });
    expect((await app.pickFiles(SIX_ENTRY_FILE)).summary.entryCount).toBe(0);
  });

  test('writes once when confirmed twice', async () => {
    const app = await startTransferApp();
    await app.pickFiles(SIX_ENTRY_FILE);
    const saveRecords = jest.spyOn(app.services.database, 'saveRecords');
    await Promise.all([app.getState().confirmImport(), app.getState().confirmImport()]);
    expect(saveRecords).toHaveBeenCalledTimes(1);
  });

  test('reports progress between chunks', async () => {
    const app = await startTransferApp();
    await app.pickFiles(LONG_FILE);
    const progressValues = new Set();
    app.stores.transferStore.subscribe((state) => progressValues.add(state.importProgress));
    await app.getState().confirmImport();
    expect([...progressValues]).toEqual([0, 0.8]);
  });

  test('continues after its screen closes', async () => {
    const app = await startTransferApp();
    await app.pickFiles(LONG_FILE);
    const writing = app.getState().confirmImport();
    app.getState().closeImport();
    await writing;
    expect(await app.listEntries()).toHaveLength(1250);
  });

  test('reports a failed write', async () => {
    const app = await startInterruptedImport();
    expect(app.getState().importState.step).toBe('failed');
  });

  test('shows a notice for a failure after its screen closed', async () => {
    const app = await startTransferApp();
    await app.pickFiles(SIX_ENTRY_FILE);
    jest
      .spyOn(app.services.database, 'saveRecords')
      .mockRejectedValue(new Error('storage is full'));
    const writing = app.getState().confirmImport();
    app.getState().closeImport();
    await writing;
    expect(app.stores.noticeStore.getState().notice.text).toContain('didn’t finish');
  });

  test('finishes on retry', async () => {
    const app = await startInterruptedImport();
    await app.getState().retryImport();
    expect(await app.listEntries()).toHaveLength(1250);
  });
});

describe('undo', () => {
  test('keeps an entry logged at the instant of the import', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    const loggedEntry = buildEntry({ createdAt: app.services.clock.now().toISOString() });
    await app.services.database.saveRecord('entries', loggedEntry);
    await app.undoLatestImport();
    expect(await app.listEntries()).toMatchObject([{ id: loggedEntry.id }]);
  });

  test('keeps the entries of an earlier, overlapping import', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    const expectedEntries = await app.listEntries();
    await app.importFiles(SIX_ENTRY_FILE, FOUR_ENTRY_FILE);
    await app.undoLatestImport();
    expect(await app.listEntries()).toEqual(expectedEntries);
  });

  test('removes the history item', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    await app.undoLatestImport();
    expect(app.getState().importHistoryByChildId[CHILD_ID]).toEqual([]);
  });

  test('removes an interrupted import after a relaunch', async () => {
    const { services } = await startInterruptedImport();
    const app = await startTransferApp({ keyValueStorage: services.keyValueStorage });
    await app.undoLatestImport();
    expect(await app.listEntries()).toEqual([]);
  });

  test('removes both parts of a retried import', async () => {
    const app = await startInterruptedImport();
    await app.getState().retryImport();
    await app.undoLatestImport();
    expect(await app.listEntries()).toHaveLength(0);
  });

  test('makes the next preview count the entries as restored', async () => {
    const app = await startTransferApp();
    await app.importFiles(SIX_ENTRY_FILE);
    await app.undoLatestImport();
    expect((await app.pickFiles(SIX_ENTRY_FILE)).summary).toMatchObject({
      entryCount: 6,
      restoredCount: 6,
    });
  });
});
