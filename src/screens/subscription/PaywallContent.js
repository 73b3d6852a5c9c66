import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { PaywallHeading } from './PaywallHeading.js';
import { PlanList } from './PlanList.js';
import { ProBenefits } from './ProBenefits.js';

// Below this window height, divided by the font scale, the benefits would hide the plans.
const MIN_BENEFITS_FIRST_HEIGHT = 560;

function getTagline(status, reason) {
  if (status === 'expired') return 'Your subscription has ended.';
  if (status === 'free' && reason === 'reads') return 'You’ve used your free cry reads.';
  if (status === 'free' && reason === 'questions') return 'You’ve used today’s free questions.';
  return 'For every cry, at any hour.';
}

/** `hasMessage` omits the benefits, because the message in the footer needs their space. */
export function PaywallContent({ subscription, reason, hasMessage, selectedPlan, onSelectPlan }) {
  const { status, canSubscribe, icon, accent, title, detail } = subscription;
  const { plans, plansStatus } = useAppStore('subscriptionStore', (state) => state);
  const { height, fontScale } = useWindowDimensions();
  // A subscriber reaches the question limit only when the server has not verified the receipt.
  const [isReceiptUnverified] = useState(reason === 'questions' && status === 'active');

  const benefits = !hasMessage && <ProBenefits />;
  const isOfferingPlans = canSubscribe && plansStatus !== 'unavailable';
  const areBenefitsFirst = isOfferingPlans && height / fontScale >= MIN_BENEFITS_FIRST_HEIGHT;

  return (
    <>
      <PaywallHeading tagline={getTagline(status, reason)} />
      {isReceiptUnverified && (
        <Banner
          tone="warning"
          title="Fen couldn’t check your subscription"
          message="You don’t need to buy it again. Please retry your question in a little while."
        />
      )}
      {areBenefitsFirst && benefits}
      {canSubscribe ? (
        <PlanList
          plans={plans}
          plansStatus={plansStatus}
          selectedPlan={selectedPlan}
          onSelect={onSelectPlan}
        />
      ) : (
        <Card>
          <FeatureRow icon={icon} accent={accent} title={title} subtitle={detail} />
        </Card>
      )}
      {!areBenefitsFirst && benefits}
    </>
  );
}
