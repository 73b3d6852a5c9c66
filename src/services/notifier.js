import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

// Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Logging reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const createNotifier = () => ({
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule(at, text) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Fennlet', body: text },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
});
