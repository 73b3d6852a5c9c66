import { formatFullDate } from '../format.js';
import { FREE_READ_LIMIT, getFreeReadsLeft, hasProAccess } from '../subscription.js';

export const PLAN_NAMES = { yearly: 'Yearly', monthly: 'Monthly' };
const PERIOD_TEXTS = { yearly: 'a year', monthly: 'a month' };
const MONTHS_PER_YEAR = 12;

/** Returns the store's own price text with the period: "$39.99 a year". */
export const formatPlanPrice = (plan) => `${plan.displayPrice} ${PERIOD_TEXTS[plan.id]}`;

export function describePlan(plan, plans) {
  if (plan.id === 'monthly') return 'Cancel any time';
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const priceRatio = monthlyPlan ? plan.price / (monthlyPlan.price * MONTHS_PER_YEAR) : 1;
  const savedPercent = Math.floor((1 - priceRatio) * 100);
  return savedPercent > 0 ? `Save ${savedPercent}%` : 'Billed once a year';
}

function describeAccess({ state, planId, periodEndAt }) {
  const endDateText = periodEndAt && formatFullDate(new Date(periodEndAt));
  const title = 'Pro is active';
  if (state === 'gracePeriod') {
    const detail = `Your last payment didn’t go through. Update it by ${endDateText} to keep Pro.`;
    return { status: 'gracePeriod', title, detail };
  }
  if (state === 'cancelled') {
    const detail = `It won’t renew. You keep it until ${endDateText ?? 'the paid period ends'}.`;
    return { status: 'active', title, detail };
  }
  const renewalText = endDateText ? `Renews on ${endDateText}` : 'Renews automatically';
  return {
    status: 'active',
    title,
    detail: [PLAN_NAMES[planId], renewalText].filter(Boolean).join(' · '),
  };
}

/**
 * Returns `{ status, title, detail }`. `status` is 'active', 'gracePeriod', 'pending', 'suspended',
 * 'unconfirmed', 'expired' or 'free'.
 */
export function describeSubscription({ settings, entitlement, now }) {
  if (hasProAccess(settings, now)) return describeAccess(entitlement);
  if (entitlement.state === 'pending') {
    const detail = 'Pro starts by itself once the store approves the payment.';
    return { status: 'pending', title: 'Waiting for approval', detail };
  }
  if (entitlement.state === 'suspended') {
    const detail = 'Update your payment method, or resume the subscription, to get Pro back.';
    return { status: 'suspended', title: 'Pro is on hold', detail };
  }
  if (entitlement.state === 'renewing') {
    const detail = 'Go online, then tap Restore purchases. You don’t need to buy it again.';
    return { status: 'unconfirmed', title: 'Couldn’t confirm your renewal', detail };
  }
  if (settings.proExpiresAt) {
    const endDateText = formatFullDate(new Date(settings.proExpiresAt));
    const detail = `It ended on ${endDateText}. Everything you saved is still here.`;
    return { status: 'expired', title: 'Pro has ended', detail };
  }
  const detail = `${getFreeReadsLeft(settings)} of ${FREE_READ_LIMIT} free cry reads left`;
  return { status: 'free', title: 'Free plan', detail };
}
