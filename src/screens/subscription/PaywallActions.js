import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { formatPlanPrice } from '../../domain/billing/describeSubscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { RenewalTerms } from './RenewalTerms.js';

export function PaywallActions({ subscription, selectedPlan, onPurchase }) {
  const navigation = useNavigation();
  const { operation, plansStatus, loadPlans } = useAppStore('subscriptionStore', (state) => state);

  if (subscription.canManage) {
    return (
      <Button
        label="Manage subscription"
        icon="open-in-new"
        onPress={subscription.openManagement}
      />
    );
  }
  if (!subscription.canSubscribe) return <Button label="Done" onPress={navigation.goBack} />;

  return (
    <>
      {plansStatus === 'unavailable' ? (
        <Button label="Try again" icon="refresh" onPress={loadPlans} />
      ) : (
        <Button
          label={selectedPlan ? `Subscribe for ${formatPlanPrice(selectedPlan)}` : 'Subscribe'}
          isLoading={operation === 'purchase'}
          isDisabled={!selectedPlan || operation === 'restore'}
          onPress={onPurchase}
        />
      )}
      <RenewalTerms />
    </>
  );
}
