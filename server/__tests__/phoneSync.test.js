import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time.js';
import { buildChild, buildEntry, CHILD_ID } from '../../test/records.js';
import {
  createNetworkError,
  launchPhonePair,
  launchSignedInPhone,
  syncInOrder,
} from './support/phone.js';
import { waitUntil } from './support/processes.js';
import { startTestServer } from './support/testServer.js';

const api = await startTestServer();
after(() => api.close());

const launchPhones = () => launchPhonePair(api, buildChild());
const getTimeAgo = (minutes) => new Date(Date.now() - minutes * MINUTE_MS);
const listEntryValues = async (phone, field) =>
  (await phone.listRecords('entries')).map((entry) => entry[field]);

test('stays signed in when the server is unreachable at launch', async (context) => {
  const phone = await launchSignedInPhone(api, { hasSyncTriggers: true });
  context.after(phone.terminate);
  phone.handleRequest = () => Promise.reject(createNetworkError());

  await phone.relaunch();
  await waitUntil('the sync fails', () => phone.getStore('syncStore').hasFailed);

  assert.equal(phone.getStore('accountStore').isSignedIn, true);
});

test('sends an offline write exactly once after a relaunch', async (context) => {
  const phone = await launchSignedInPhone(api, { hasSyncTriggers: true });
  context.after(phone.terminate);
  await phone.sync();
  const sentIds = [];
  phone.handleRequest = (config, sendRequest) => {
    if (config.method === 'put')
      sentIds.push(...JSON.parse(config.data).records.map(({ id }) => id));
    return sendRequest();
  };
  phone.services.network.setOnline(false);
  const diaper = await phone.getStore('entryStore').saveEntry(buildEntry({ type: 'diaper' }));

  for (let launchCount = 0; launchCount < 2; launchCount++) {
    await phone.relaunch();
    await waitUntil('the sync completes', () => phone.getStore('syncStore').lastSyncedAt);
  }

  assert.deepEqual(sentIds, [diaper.id]);
});

test('delivers an edit made while its record is uploading', async () => {
  const [phone, otherPhone] = await launchPhones();
  const entry = await phone.saveRecord('entries', buildEntry({ note: 'first' }));
  phone.handleRequest = async (config, sendRequest) => {
    if (config.data?.includes('first'))
      await phone.saveRecord('entries', { ...entry, note: 'second' });
    return sendRequest();
  };

  await syncInOrder(phone, otherPhone);

  assert.deepEqual(await listEntryValues(otherPhone, 'note'), ['second']);
});

test('keeps a write queued when a proxy answers 200 with its own page', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.saveRecord('entries', buildEntry());
  phone.handleRequest = async (config) => ({ config, status: 200, headers: {}, data: '<html>' });

  await assert.rejects(phone.sync());

  assert.equal(phone.getStore('syncStore').pendingCount, 1);
});

test('reports a rejected record after a relaunch', async () => {
  const phone = await launchSignedInPhone(api);
  const { id } = await phone.saveRecord('entries', buildEntry({ type: 'bottle', amountMl: 600 }));
  await phone.saveRecord('entries', buildEntry());
  await phone.sync();

  await phone.relaunch();
  await phone.sync();

  const { pendingCount, rejections } = phone.getStore('syncStore');
  assert.deepEqual([pendingCount, rejections.map(({ record }) => record.id)], [0, [id]]);
});

test('delivers a rejected record once it is corrected', async () => {
  const [phone, otherPhone] = await launchPhones();
  const entry = await phone.saveRecord('entries', buildEntry({ type: 'bottle', amountMl: 600 }));
  await phone.sync();

  await phone.getStore('entryStore').saveEntry({ ...entry, amountMl: 60 }, entry);
  await syncInOrder(phone, otherPhone);

  assert.deepEqual(await listEntryValues(otherPhone, 'amountMl'), [60]);
});

test('reschedules reminders from a pulled entry', async () => {
  const [phone, otherPhone] = await launchPhones();
  await otherPhone
    .getStore('settingsStore')
    .updateSettings({ quietStart: '00:00', quietEnd: '00:00' });
  await otherPhone.getStore('reminderStore').setRemindersOn(true);
  const { startAt } = await phone.saveRecord('entries', buildEntry({ startAt: getTimeAgo(5) }));

  await syncInOrder(phone, otherPhone);

  const { notifier } = otherPhone.services;
  await waitUntil('a reminder is scheduled', () => notifier.scheduledNotifications.length > 0);
  assert.equal(notifier.scheduledNotifications[0].at - new Date(startAt), 3 * HOUR_MS);
});

test('merges two phones’ sleep timers into the earlier one', async () => {
  const [phone, otherPhone] = await launchPhones();
  const { id } = await phone.saveRecord(
    'entries',
    buildEntry({ type: 'sleep', startAt: getTimeAgo(20) }),
  );
  await otherPhone.saveRecord(
    'entries',
    buildEntry({ type: 'sleep', startAt: getTimeAgo(10), note: 'In the pram' }),
  );

  await syncInOrder(phone, otherPhone, otherPhone, phone);

  assert.deepEqual(await listEntryValues(phone, 'id'), [id]);
  assert.deepEqual(await listEntryValues(phone, 'note'), ['In the pram']);
});

test('keeps a sleep that was stopped offline while the other phone merged its timer', async () => {
  const [phone, otherPhone] = await launchPhones();
  const timer = await otherPhone.saveRecord(
    'entries',
    buildEntry({ type: 'sleep', startAt: getTimeAgo(10) }),
  );
  await otherPhone.sync();
  const { endAt } = await otherPhone.getStore('entryStore').stopTimer(timer);
  await phone.saveRecord('entries', buildEntry({ type: 'sleep', startAt: getTimeAgo(20) }));

  await syncInOrder(phone, phone, otherPhone, phone);

  assert.deepEqual(await listEntryValues(phone, 'endAt'), [undefined, endAt]);
});

test('keeps the Born milestone on the birth date after concurrent edits', async () => {
  const [phone, otherPhone] = await launchPhones();
  const [milestone] = await otherPhone.listRecords('milestones');
  await phone.getStore('childStore').updateChild(CHILD_ID, { birthDate: '2025-11-08' });
  await phone.sync();
  await otherPhone.saveRecord('milestones', { ...milestone, note: '3.4 kg' });

  await syncInOrder(otherPhone, otherPhone, phone);

  const [{ date, note }] = await phone.listRecords('milestones');
  assert.deepEqual({ date, note }, { date: '2025-11-08', note: '3.4 kg' });
});

test('reports the progress of a restore after each page', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.services.database.saveRecords(
    'entries',
    Array.from({ length: 1200 }, () => buildEntry()),
  );
  const newPhone = await launchSignedInPhone(api, { email: phone.email });
  const reportedFractions = new Set();
  newPhone.stores.syncStore.subscribe(({ restoreProgress }) => {
    if (restoreProgress)
      reportedFractions.add(`${restoreProgress.pulledCount}/${restoreProgress.totalCount}`);
  });

  await syncInOrder(phone, newPhone);

  assert.deepEqual([...reportedFractions], ['1000/1200', '1200/1200']);
});

test('pulls the records of a corrupt shard again', async () => {
  const phone = await launchSignedInPhone(api);
  const { id } = await phone.saveRecord('entries', buildEntry());
  await phone.sync();
  await phone.services.keyValueStorage.setItem(`fennlet/records/entries/${CHILD_ID}/2026-01`, '[{');
  await phone.relaunch();
  assert.deepEqual(await listEntryValues(phone, 'id'), []);

  await phone.sync();

  assert.deepEqual(await listEntryValues(phone, 'id'), [id]);
});
