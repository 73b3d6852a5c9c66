import { Banner } from '../../components/Banner.js';
import { useAppStore } from '../../hooks/useAppStore.js';

export function OfflineBanner({ message }) {
  const isOnline = useAppStore('networkStore', (state) => state.isOnline);
  if (isOnline) return null;
  return (
    <Banner tone="warning" icon="cloud-off-outline" title="You’re offline" message={message} />
  );
}
