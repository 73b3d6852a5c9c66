import { useWindowDimensions } from 'react-native';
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

  const benefits = !hasMessage && <ProBenefits />;
  const isOfferingPlans = canSubscribe && plansStatus !== 'unavailable';
  const areBenefitsFirst = isOfferingPlans && height / fontScale >= MIN_BENEFITS_FIRST_HEIGHT;

  return (
    <>
      <PaywallHeading tagline={getTagline(status, reason)} />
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
