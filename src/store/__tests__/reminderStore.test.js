import { setImmediate as waitForPendingWork } from 'node:timers/promises';
import { buildChild, buildEntry } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';
import { toTimeOfDay } from '../../domain/reminders.js';

let services;
let reminderStore;

async function getScheduledTimes() {
  await waitForPendingWork();
  return services.notifier.scheduledNotifications.map(({ at }) => toTimeOfDay(at));
}

beforeEach(async () => {
  const seed = {
    children: [buildChild()],
    entries: [buildEntry({ startAt: '2026-01-09T08:00' })],
    settings: { remindersOn: true },
  };
  const app = await startTestApp({ now: '2026-01-09T09:00', seed });
  services = app.services;
  reminderStore = app.stores.reminderStore;
});

test('schedules reminders at launch', async () => {
  expect(await getScheduledTimes()).toEqual(['11:00', '14:00', '17:00']);
});

test.each(['saveRecords', 'applyRemoteRecords'])('reschedules after %s', async (method) => {
  await services.database[method]('entries', [buildEntry({ startAt: '2026-01-09T09:00' })]);
  expect(await getScheduledTimes()).toEqual(['12:00', '15:00', '18:00']);
});

test('cancels reminders when they are switched off', async () => {
  await reminderStore.getState().setRemindersOn(false);
  expect(await getScheduledTimes()).toEqual([]);
});

test('notices a permission revoked in the system settings', async () => {
  services.notifier.isPermitted = false;
  services.appState.setActive(true);
  await waitForPendingWork();
  expect(reminderStore.getState().isPermissionDenied).toBe(true);
});

test('starts reminders once a denied permission is granted in the system settings', async () => {
  services.notifier.isPermitted = false;
  await reminderStore.getState().setRemindersOn(true);
  services.notifier.isPermitted = true;
  services.appState.setActive(true);
  expect(await getScheduledTimes()).toEqual(['11:00', '14:00', '17:00']);
});

test('reports a failure to schedule', async () => {
  jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('alarm limit reached'));
  await services.database.saveRecord('entries', buildEntry({ startAt: '2026-01-09T09:00' }));
  await waitForPendingWork();
  expect(reminderStore.getState().hasSchedulingFailed).toBe(true);
});
