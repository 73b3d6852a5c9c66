import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { SPACING } from '../../constants/theme.js';
import { formatPlanPrice } from '../../domain/billing/describeSubscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { RenewalTerms } from './RenewalTerms.js';

export function PaywallActions({ subscription, selectedPlan, onPurchase }) {
  const { goBack } = useNavigation();
  const { operation, plansStatus, loadPlans } = useAppStore('subscriptionStore', (state) => state);

  if (!subscription.canSubscribe) {
    return (
      <View style={styles.row}>
        {subscription.canManage && (
          <Button
            label="Manage"
            accessibilityLabel="Manage subscription"
            icon="open-in-new"
            variant="surface"
            onPress={subscription.openManagement}
            style={styles.button}
          />
        )}
        <Button label="Done" onPress={goBack} style={styles.button} />
      </View>
    );
  }

  if (plansStatus === 'unavailable') {
    return (
      <View style={styles.row}>
        <Button label="Not now" variant="surface" onPress={goBack} style={styles.button} />
        <Button label="Try again" onPress={loadPlans} style={styles.button} />
      </View>
    );
  }

  return (
    <>
      <Button
        label={selectedPlan ? `Subscribe for ${formatPlanPrice(selectedPlan)}` : 'Subscribe'}
        isLoading={operation === 'purchase'}
        isDisabled={!selectedPlan || operation === 'restore'}
        onPress={onPurchase}
      />
      <RenewalTerms />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
