import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { SHORT_SCREEN_HEIGHT } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { PaywallHeading } from './PaywallHeading.js';
import { PlanList } from './PlanList.js';
import { ProBenefits } from './ProBenefits.js';

function getTagline(status, reason) {
  if (status === 'expired') return 'Your subscription has ended.';
  if (status === 'free' && reason === 'reads') return 'You’ve used your free cry reads.';
  if (status === 'free' && reason === 'questions') return 'You’ve used today’s free questions.';
  return 'For every cry, at any hour.';
}

/** While the footer `hasMessage`, a short screen omits the heading and a tall one the benefits. */
export function PaywallContent({ subscription, reason, hasMessage, selectedPlan, onSelectPlan }) {
  const { status, canSubscribe, icon, accent, title, detail } = subscription;
  const { plans, plansStatus } = useAppStore('subscriptionStore', (state) => state);
  const { height, fontScale } = useWindowDimensions();

  const isShortScreen = height / fontScale < SHORT_SCREEN_HEIGHT;
  const isHeadingVisible = !isShortScreen || !hasMessage;
  const benefits = (isShortScreen || !hasMessage) && <ProBenefits />;
  const isOfferingPlans = canSubscribe && plansStatus !== 'unavailable';
  const areBenefitsFirst = isOfferingPlans && !isShortScreen;

  return (
    <>
      {isHeadingVisible && <PaywallHeading tagline={getTagline(status, reason)} />}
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
