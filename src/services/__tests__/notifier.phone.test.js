import * as Notifications from 'expo-notifications';
import { createNotifier } from '../notifier.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('returns false when the permission is denied', async () => {
  expect(await createNotifier().requestPermission()).toBe(false);
});

test('creates the channel before the permission prompt', async () => {
  await createNotifier().requestPermission();
  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(promptCallOrder);
});

test('schedules a local notification on the reminders channel', async () => {
  const date = new Date('2026-01-09T17:00Z');
  await createNotifier().schedule(date, 'Nothing logged');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Fennlet', body: 'Nothing logged' },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('cancels every scheduled notification', async () => {
  await createNotifier().cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});
