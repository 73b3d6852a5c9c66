/** A Notifier that records its calls. Set `isPermitted` to false to deny the permission. */
export function createFakeNotifier() {
  const notifier = {
    isPermitted: true,
    scheduledNotifications: [],
    hasPermission: async () => notifier.isPermitted,
    requestPermission: async () => notifier.isPermitted,
    async schedule(at, text) {
      notifier.scheduledNotifications.push({ at, text });
    },
    async cancelAll() {
      notifier.scheduledNotifications = [];
    },
  };
  return notifier;
}
