import { describePlan, describeSubscription, formatPlanPrice } from '../describeSubscription.js';
import { EMPTY_ENTITLEMENT } from '../entitlement.js';

const NOW = new Date('2026-03-10T12:00:00.000Z');
const PERIOD_END_AT = '2026-04-01T12:00:00.000Z';
const FREE_SETTINGS = { freeReadsUsed: 2, isPro: false, proExpiresAt: null };
const PRO_SETTINGS = { isPro: true, proExpiresAt: PERIOD_END_AT };
const EXPIRED_SETTINGS = { isPro: true, proExpiresAt: '2026-03-01T12:00:00.000Z' };

const describeState = (settings, fields) =>
  describeSubscription({ settings, entitlement: { ...EMPTY_ENTITLEMENT, ...fields }, now: NOW });

describe('describeSubscription', () => {
  test.each([
    ['none', 'free', FREE_SETTINGS],
    ['pending', 'pending', FREE_SETTINGS],
    ['renewing', 'active', PRO_SETTINGS],
    ['cancelled', 'active', PRO_SETTINGS],
    ['gracePeriod', 'gracePeriod', PRO_SETTINGS],
  ])('maps state %s to status %s', (state, expectedStatus, settings) => {
    expect(describeState(settings, { state }).status).toBe(expectedStatus);
  });

  test.each([
    ['renewing', 'unconfirmed'],
    ['suspended', 'suspended'],
    ['cancelled', 'expired'],
    ['none', 'expired'],
  ])('maps state %s to status %s after proExpiresAt', (state, expectedStatus) => {
    expect(describeState(EXPIRED_SETTINGS, { state }).status).toBe(expectedStatus);
  });

  test.each([
    ['renewing', PERIOD_END_AT, 'Yearly · Renews on 1 April 2026'],
    ['renewing', null, 'Yearly · Renews automatically'],
    ['cancelled', PERIOD_END_AT, 'It won’t renew. You keep it until 1 April 2026.'],
    ['cancelled', null, 'It won’t renew. You keep it until the paid period ends.'],
  ])('describes state %s with periodEndAt %s', (state, periodEndAt, expectedDetail) => {
    const { detail } = describeState(PRO_SETTINGS, { state, periodEndAt, planId: 'yearly' });

    expect(detail).toBe(expectedDetail);
  });

  test('counts the remaining free reads', () => {
    expect(describeState(FREE_SETTINGS).detail).toBe('3 of 5 free cry reads left');
  });
});

test('formatPlanPrice keeps the price text of the store', () => {
  expect(formatPlanPrice({ id: 'monthly', displayPrice: '7,99 €' })).toBe('7,99 € a month');
});

describe('describePlan', () => {
  const yearlyPlan = { id: 'yearly', price: 39.99 };

  test('rounds the saving of the yearly plan down', () => {
    expect(describePlan(yearlyPlan, [yearlyPlan, { id: 'monthly', price: 7.49 }])).toBe('Save 55%');
  });

  test.each([
    ['no monthly plan', []],
    ['a cheaper monthly plan', [{ id: 'monthly', price: 2.99 }]],
  ])('claims no saving with %s', (description, otherPlans) => {
    expect(describePlan(yearlyPlan, [yearlyPlan, ...otherPlans])).toBe('Billed once a year');
  });
});
