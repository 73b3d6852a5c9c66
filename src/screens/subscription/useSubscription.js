import { describeSubscription } from '../../domain/billing/describeSubscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';

// Plans are offered only without a subscription in the store, where a second one would bill twice.
const STATUS_PROPERTIES = {
  free: { icon: 'heart-outline', accent: 'comfort', canSubscribe: true },
  expired: { icon: 'calendar-remove-outline', accent: 'warning', canSubscribe: true },
  pending: { icon: 'timer-sand', accent: 'primary' },
  active: { icon: 'check-decagram', accent: 'success', canManage: true },
  gracePeriod: { icon: 'credit-card-outline', accent: 'warning', canManage: true },
  suspended: { icon: 'pause-circle-outline', accent: 'warning', canManage: true },
  unconfirmed: { icon: 'cloud-off-outline', accent: 'warning', canManage: true },
};

/** Returns the subscription's status, its text and icon, and the actions that it allows. */
export function useSubscription() {
  const { billing, links } = useServices();
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const entitlement = useAppStore('subscriptionStore', (state) => state.entitlement);
  const now = useNow();
  const description = describeSubscription({ settings, entitlement, now });

  return {
    ...description,
    ...STATUS_PROPERTIES[description.status],
    openManagement: () => links.openUrl(billing.managementUrl),
  };
}
