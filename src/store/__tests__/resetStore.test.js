import { buildChild, buildEntry } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';

let app;

beforeEach(async () => {
  const children = [buildChild({ photoBase64: '/9g=' })];
  const settings = { freeReadsUsed: 3, unitVolume: 'oz' };
  app = await startTestApp({ seed: { children, entries: [buildEntry()], settings } });
  await app.services.billing.purchase('yearly');
  await app.stores.resetStore.getState().deleteAllData();
});

const getSettings = () => app.stores.settingsStore.getState().settings;

test('removes every record', async () => {
  const keys = await app.services.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.startsWith('fennlet/records/'))).toEqual([]);
});

test('removes every photo', async () => {
  expect(await app.services.photos.listPhotoPaths()).toEqual([]);
});

test('resets the preferences', () => {
  expect(getSettings().unitVolume).toBe('ml');
});

test('keeps freeReadsUsed', () => {
  expect(getSettings().freeReadsUsed).toBe(3);
});

test('keeps the subscription', () => {
  expect(getSettings().isPro).toBe(true);
});
