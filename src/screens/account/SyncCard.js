import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { FieldError } from '../../components/FieldError.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeAccountError } from './describeAccountError.js';
import { RestoreProgress } from './RestoreProgress.js';
import { useSyncStatus } from './useSyncStatus.js';

const QUOTA_BANNER = {
  title: 'Your family’s photo storage is full',
  message: 'New photos stay on this phone. Removing a photo frees its space after 30 days.',
};
const REFUSED_PHOTO_BANNER = {
  title: 'A photo couldn’t be uploaded',
  message: 'It stays on this phone. Choose it again, or pick another, to share it.',
};

export function SyncCard() {
  const { hasFailed, photoErrorCode, restoreProgress, retrySync } = useAppStore(
    'syncStore',
    (state) => state,
  );
  const status = useSyncStatus();
  const retry = useAsyncAction(retrySync);

  return (
    <Card>
      <FeatureRow {...status} />
      {restoreProgress && <RestoreProgress restoreProgress={restoreProgress} />}
      {photoErrorCode && (
        <Banner
          tone="warning"
          {...(photoErrorCode === 'quota_exceeded' ? QUOTA_BANNER : REFUSED_PHOTO_BANNER)}
        />
      )}
      <FieldError message={hasFailed && describeAccountError(retry.error)} />
      <Button
        label="Sync now"
        icon="sync"
        variant="tonal"
        isCompact
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </Card>
  );
}
