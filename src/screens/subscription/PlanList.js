import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Icon } from '../../components/Icon.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import {
  PLAN_NAMES,
  describePlan,
  formatPlanPrice,
} from '../../domain/billing/describeSubscription.js';
import { useColors } from '../../hooks/useColors.js';

function PlanOption({ plan, description, isSelected, onSelect }) {
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.surface;

  return (
    <Touchable
      role="radio"
      label={`${PLAN_NAMES[plan.id]}, ${formatPlanPrice(plan)}`}
      isSelected={isSelected}
      pressedScale={0.98}
      onPress={() => onSelect(plan.id)}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <FeatureRow
        leading={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          />
        }
        title={PLAN_NAMES[plan.id]}
        subtitle={description}
      >
        <Text variant="subtitle" align="right" maxFontSizeMultiplier={1.2} style={styles.price}>
          {formatPlanPrice(plan)}
        </Text>
      </FeatureRow>
    </Touchable>
  );
}

export function PlanList({ plans, plansStatus, selectedPlan, onSelect }) {
  if (plansStatus === 'loading') return <LoadingState message="Getting the prices…" />;
  if (plansStatus === 'unavailable') {
    return (
      <Card role="alert">
        <FeatureRow
          icon="cloud-off-outline"
          accent="warning"
          title="Can’t reach the store"
          subtitle="Check your connection, and that this phone is signed in to its app store."
        />
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          description={describePlan(plan, plans)}
          isSelected={plan === selectedPlan}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { borderRadius: RADIUS.card, borderWidth: 2, paddingHorizontal: 14, paddingVertical: 10 },
  price: { maxWidth: '50%' },
});
