import { Banner } from '../../components/Banner.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { describeQueue } from './describeSyncStatus.js';

export function SignOutDialog({ onCancel }) {
  const signOut = useAppStore('accountStore', (state) => state.signOut);
  const unsyncedText = useAppStore('syncStore', ({ pendingCount, pendingPhotoCount, rejections }) =>
    describeQueue({ pendingCount: pendingCount + rejections.length, pendingPhotoCount }),
  );

  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your log stays on this phone, and stops syncing until you sign in again."
      confirmLabel={unsyncedText ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}
      onCancel={onCancel}
    >
      {Boolean(unsyncedText) && (
        <Banner
          tone="warning"
          title={`${unsyncedText} not synced yet`}
          message="Only this phone has a copy until you sign in to this account again."
        />
      )}
    </ConfirmDialog>
  );
}
