import { createFakePickedFile } from '../../../../dev/fakeDocuments.js';
import { HUCKLEBERRY_HEADER, readImportFixture } from '../../../../test/importFiles.js';
import { buildEntry } from '../../../../test/records.js';
import { startTransferApp } from '../../../../test/startTransferApp.js';
import { MAX_FILE_BYTES } from '../../../domain/import/fileErrors.js';

const HUCKLEBERRY_FILE = createFakePickedFile('export.csv', readImportFixture('huckleberry.csv'));
const ZIP_FILE = createFakePickedFile('export.zip', 'PK');

const createDiaperFile = (childName, date) =>
  createFakePickedFile(
    `${childName}_diaper.csv`,
    `Baby,Time,Status,Note\n${childName},${date} 9:10 AM,Wet,`,
  );

async function answerQuestion({ getState }, answer) {
  await getState().answerImportQuestion(getState().importState.question, answer);
  return getState().importState;
}

test('summarizes a file', async () => {
  const app = await startTransferApp();
  expect((await app.pickFiles(HUCKLEBERRY_FILE)).summary).toMatchObject({
    appNames: ['Huckleberry'],
    usesDeviceTimeZone: true,
    entryCount: 6,
    typeCounts: expect.arrayContaining([{ type: 'sleep', count: 2 }]),
    firstDate: '2025-12-17',
    lastDate: '2025-12-18',
    skippedGroups: [
      { reason: 'unsupportedType', count: 2, exampleText: 'Meds, Tummy time' },
      { reason: 'amountOutOfRange', count: 1, exampleText: 'Row 9 (600 ml)' },
    ],
  });
});

test('writes nothing before confirmation', async () => {
  const app = await startTransferApp();
  await app.pickFiles(HUCKLEBERRY_FILE);
  expect(await app.listEntries()).toEqual([]);
});

test('lists at most three examples of a skip reason', async () => {
  const app = await startTransferApp();
  const text = HUCKLEBERRY_HEADER + '\nSleep,2026-01-01 10:00'.repeat(5);
  const { summary } = await app.pickFiles(createFakePickedFile('export.csv', text));
  expect(summary.skippedGroups).toMatchObject([
    { count: 5, exampleText: 'Row 2, Row 3, Row 4 and more' },
  ]);
});

test('counts the rows of overlapping files once', async () => {
  const app = await startTransferApp();
  const { summary } = await app.pickFiles(HUCKLEBERRY_FILE, HUCKLEBERRY_FILE);
  expect(summary).toMatchObject({ entryCount: 6, duplicateCount: 6 });
});

test('recognizes a stored entry with equal content under another id', async () => {
  const app = await startTransferApp({ entries: [buildEntry({ startAt: '2025-12-14T09:10' })] });
  const { summary } = await app.pickFiles(createDiaperFile('Mia', '14/12/25'));
  expect(summary).toMatchObject({ entryCount: 0, duplicateCount: 1 });
});

test('skips an entry in the future', async () => {
  const app = await startTransferApp();
  const { summary } = await app.pickFiles(createDiaperFile('Mia', '14/12/26'));
  expect(summary).toMatchObject({ entryCount: 0, skippedGroups: [{ reason: 'inFuture' }] });
});

test('asks for the child when the files name different children', async () => {
  const app = await startTransferApp();
  const state = await app.pickFiles(
    createDiaperFile('Mia', '14/12/25'),
    createDiaperFile('Leo', '14/12/25'),
  );
  expect(state.question).toEqual({ option: 'sourceChildName', childNames: ['Mia', 'Leo'] });
});

test('asks nothing about the dates in the file of another child', async () => {
  const app = await startTransferApp();
  await app.pickFiles(createDiaperFile('Mia', '14/12/25'), createDiaperFile('Leo', '3/12/25'));
  expect(await answerQuestion(app, 'Mia')).toMatchObject({
    step: 'preview',
    summary: { entryCount: 1 },
  });
});

test('applies a separate date order to each ambiguous file', async () => {
  const app = await startTransferApp();
  await app.pickFiles(createDiaperFile('Mia', '3/12/25'), createDiaperFile('Mia', '12/4/25'));
  await answerQuestion(app, 'DMY');
  const { summary } = await answerQuestion(app, 'MDY');
  expect(summary).toMatchObject({ firstDate: '2025-12-03', lastDate: '2025-12-04' });
});

test('previews the usable files beside a rejected one', async () => {
  const app = await startTransferApp();
  expect(await app.pickFiles(ZIP_FILE, HUCKLEBERRY_FILE)).toMatchObject({
    summary: { entryCount: 6 },
    rejectedFiles: [{ fileName: 'export.zip', message: expect.stringContaining('unzip') }],
  });
});

test('rejects a file over 50 MB without reading it', async () => {
  const app = await startTransferApp();
  const readText = jest.fn();
  const state = await app.pickFiles({
    ...HUCKLEBERRY_FILE,
    sizeBytes: MAX_FILE_BYTES + 1,
    readText,
  });
  expect(state.rejectedFiles[0].message).toContain('over 50 MB');
  expect(readText).not.toHaveBeenCalled();
});

test('rejects a file that the phone cannot decode', async () => {
  const app = await startTransferApp();
  const readText = () => Promise.reject(new Error('unknown encoding'));
  const state = await app.pickFiles({ ...HUCKLEBERRY_FILE, readText });
  expect(state.rejectedFiles[0].message).toContain('CSV UTF-8');
});

test('releases every picked file', async () => {
  const app = await startTransferApp();
  const release = jest.fn();
  await app.pickFiles({ ...HUCKLEBERRY_FILE, release }, { ...ZIP_FILE, release });
  expect(release).toHaveBeenCalledTimes(2);
});

test('keeps the preview when the picker is closed', async () => {
  const app = await startTransferApp();
  const expectedState = await app.pickFiles(HUCKLEBERRY_FILE);
  expect(await app.pickFiles()).toBe(expectedState);
});

test('shows no preview after a cancellation during reading', async () => {
  const app = await startTransferApp();
  function cancelAndRead() {
    app.getState().closeImport();
    return HUCKLEBERRY_FILE.readText();
  }
  expect(await app.pickFiles({ ...HUCKLEBERRY_FILE, readText: cancelAndRead })).toBeNull();
});
