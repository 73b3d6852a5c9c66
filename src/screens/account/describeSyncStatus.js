import { formatCount } from '../../domain/format.js';

/** Returns "2 changes and 1 photo", or an empty string when nothing is waiting. */
export function describeQueue({ pendingCount, pendingPhotoCount }) {
  const parts = [];
  if (pendingCount > 0) parts.push(formatCount(pendingCount, 'change'));
  if (pendingPhotoCount > 0) parts.push(formatCount(pendingPhotoCount, 'photo'));
  return parts.join(' and ');
}

/** Returns the `{ icon, accent, title, subtitle }` of the sync store's state. */
export function describeSyncStatus(status, isOnline) {
  const queueText = describeQueue(status);

  if (!isOnline || status.hasFailed) {
    return {
      icon: 'cloud-off-outline',
      accent: 'warning',
      title: isOnline ? 'Can’t sync right now' : 'Offline',
      subtitle: queueText ? `${queueText} saved on this phone` : 'Sync continues by itself',
    };
  }
  if (status.rejections.length > 0 || status.photoErrorCode) {
    return {
      icon: 'cloud-alert-outline',
      accent: 'warning',
      title: 'Not everything synced',
      subtitle: 'It’s all still on this phone',
    };
  }
  if (queueText || status.restoreProgress || !status.lastSyncedAt) {
    return {
      icon: 'cloud-sync-outline',
      accent: 'primary',
      title: 'Syncing…',
      subtitle: queueText ? `Sending ${queueText}` : 'Getting the latest entries',
    };
  }
  return {
    icon: 'cloud-check-outline',
    accent: 'success',
    title: 'Up to date',
    subtitle: 'Your log is saved to your account',
  };
}
