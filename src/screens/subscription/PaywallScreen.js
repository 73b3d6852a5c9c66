import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { OutcomeBanner } from './OutcomeBanner.js';
import { PaywallActions } from './PaywallActions.js';
import { PaywallContent } from './PaywallContent.js';
import { useSubscription } from './useSubscription.js';

const SUCCESS_NOTICES = {
  purchased: 'Welcome to Fennlet Pro',
  restored: 'Fennlet Pro is restored',
};

/** The optional `reason` parameter names the limit that was reached: 'reads' or 'questions'. */
export function PaywallScreen({ navigation, route }) {
  const { haptics } = useServices();
  const subscription = useSubscription();
  const { plans, operation, loadPlans, syncEntitlement, purchasePlan, restorePurchases } =
    useAppStore('subscriptionStore', (state) => state);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  // Google Play reports a pending purchase as a status, whose card then replaces the message.
  if (outcome === 'pending' && !subscription.canSubscribe) setOutcome(null);

  useEffect(() => {
    loadPlans();
    syncEntitlement();
  }, [loadPlans, syncEntitlement]);

  const storeRequest = useAsyncAction(async (getOutcome) => {
    setOutcome(null);
    const nextOutcome = await getOutcome();
    if (!SUCCESS_NOTICES[nextOutcome]) {
      setOutcome(nextOutcome);
      return;
    }
    haptics.confirm();
    showNotice({ text: SUCCESS_NOTICES[nextOutcome] });
    if (navigation.isFocused()) navigation.goBack();
  });

  const header = (
    <ScreenHeader isModal>
      <Button
        label="Restore purchases"
        variant="text"
        isCompact
        isLoading={operation === 'restore'}
        isDisabled={operation === 'purchase'}
        onPress={() => storeRequest.run(restorePurchases)}
        style={styles.restoreButton}
      />
    </ScreenHeader>
  );

  const footer = (
    <>
      <OutcomeBanner outcome={outcome} />
      <DoctorLink isCentered maxFontSizeMultiplier={1.3} />
      <PaywallActions
        subscription={subscription}
        selectedPlan={selectedPlan}
        onPurchase={() => storeRequest.run(() => purchasePlan(selectedPlan.id))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PaywallContent
        subscription={subscription}
        reason={route.params?.reason}
        hasMessage={outcome !== null}
        selectedPlan={selectedPlan}
        onSelectPlan={setSelectedPlanId}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { paddingHorizontal: SPACING.xs },
});
