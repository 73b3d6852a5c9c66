import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { OutcomeBanner } from './OutcomeBanner.js';
import { PaywallActions } from './PaywallActions.js';
import { PaywallHeading } from './PaywallHeading.js';
import { PlanList } from './PlanList.js';
import { ProBenefits } from './ProBenefits.js';
import { useSubscription } from './useSubscription.js';

const SUCCESS_NOTICES = {
  purchased: 'Welcome to Fennlet Pro',
  restored: 'Fennlet Pro is restored',
};

function getTagline(status, reason) {
  if (status === 'expired') return 'Your subscription has ended.';
  if (status === 'free' && reason === 'reads') return 'You’ve used your free cry reads.';
  if (status === 'free' && reason === 'questions') return 'You’ve used today’s free questions.';
  return 'For every cry, at any hour.';
}

/** The optional `reason` parameter names the limit that was reached: 'reads' or 'questions'. */
export function PaywallScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const { haptics } = useServices();
  const subscription = useSubscription();
  const { plans, plansStatus, operation, loadPlans, purchasePlan, restorePurchases } = useAppStore(
    'subscriptionStore',
    (state) => state,
  );
  const syncEntitlement = useAppStore('subscriptionStore', (state) => state.syncEntitlement);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  // A subscriber reaches the question limit only when the server has not verified the receipt.
  const [isReceiptUnverified] = useState(
    reason === 'questions' && subscription.status === 'active',
  );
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
      />
    </ScreenHeader>
  );

  const footer = (
    <>
      <OutcomeBanner outcome={outcome} />
      <DoctorLink isCentered />
      <PaywallActions
        subscription={subscription}
        selectedPlan={selectedPlan}
        onPurchase={() => storeRequest.run(() => purchasePlan(selectedPlan.id))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PaywallHeading tagline={getTagline(subscription.status, reason)} />
      {/* A message needs this space to keep the plans in view. */}
      {!outcome && <ProBenefits />}
      {subscription.canSubscribe ? (
        <PlanList
          plans={plans}
          plansStatus={plansStatus}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlanId}
        />
      ) : (
        <Card>
          <FeatureRow
            icon={subscription.icon}
            accent={subscription.accent}
            title={subscription.title}
            subtitle={subscription.detail}
          />
        </Card>
      )}
      {isReceiptUnverified && (
        <Banner
          tone="warning"
          title="Fen couldn’t check your subscription"
          message="You don’t need to buy it again. Please retry your question in a little while."
        />
      )}
    </Screen>
  );
}
