import { ControlGroup } from './ControlGroup.js';

const AVAILABILITY_LABELS = {
  available: 'Store available',
  unresponsive: 'Store unresponsive',
  unavailable: 'Store unavailable',
};
const OUTCOME_LABELS = {
  success: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unverified: 'Is unverified',
};
const STATE_LABELS = {
  renewing: 'Approve',
  cancelled: 'Turn off renewal',
  gracePeriod: 'Start grace period',
  suspended: 'Suspend',
};

const createCommands = (labelsByValue, setValue, getValue) =>
  Object.entries(labelsByValue).map(([value, label]) => ({
    label,
    run: () => setValue(value),
    isSelected: () => getValue?.() === value,
  }));

export function BillingControls({ services: { billing } }) {
  return (
    <>
      <ControlGroup
        title="Store"
        commands={createCommands(
          AVAILABILITY_LABELS,
          billing.setAvailability,
          billing.getAvailability,
        )}
      />
      <ControlGroup
        title="The next purchase"
        commands={createCommands(
          OUTCOME_LABELS,
          billing.setPurchaseOutcome,
          billing.getPurchaseOutcome,
        )}
      />
      <ControlGroup
        title="Subscription"
        commands={[
          ...createCommands(STATE_LABELS, billing.setSubscriptionState),
          { label: 'Renew', run: billing.renewSubscription },
          { label: 'Expire', run: billing.expireSubscription },
          { label: 'Add a restorable purchase', run: billing.addRestorablePurchase },
          { label: 'Clear purchases', run: billing.clearPurchases },
        ]}
      />
    </>
  );
}
