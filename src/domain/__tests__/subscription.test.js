import { getFreeReadsLeft, getProSettings, hasProAccess } from '../subscription.js';

const NOW = new Date('2026-03-10T12:00:00.000Z');
const FUTURE_INSTANT = '2026-03-10T12:00:00.001Z';
const PAST_INSTANT = '2026-03-01T00:00:00.000Z';

describe('hasProAccess', () => {
  test('grants access before proExpiresAt', () => {
    expect(hasProAccess({ isPro: true, proExpiresAt: FUTURE_INSTANT }, NOW)).toBe(true);
  });

  test('denies access at proExpiresAt', () => {
    expect(hasProAccess({ isPro: true, proExpiresAt: NOW.toISOString() }, NOW)).toBe(false);
  });

  test('denies access without proExpiresAt', () => {
    expect(hasProAccess({ isPro: true, proExpiresAt: null }, NOW)).toBe(false);
  });

  test('denies access when isPro is false', () => {
    expect(hasProAccess({ isPro: false, proExpiresAt: FUTURE_INSTANT }, NOW)).toBe(false);
  });
});

describe('getFreeReadsLeft', () => {
  test.each([
    [0, 5],
    [4, 1],
    [5, 0],
    [9, 0],
  ])('with %i reads used returns %i', (freeReadsUsed, expectedCount) => {
    expect(getFreeReadsLeft({ freeReadsUsed })).toBe(expectedCount);
  });
});

describe('getProSettings', () => {
  const NO_ACCESS = { isPro: false, expiresAt: null };

  test('caches the expiry of the entitlement', () => {
    const settings = { isPro: false, proExpiresAt: null };

    const proSettings = getProSettings(settings, { isPro: true, expiresAt: FUTURE_INSTANT }, NOW);

    expect(proSettings).toEqual({ isPro: true, proExpiresAt: FUTURE_INSTANT });
  });

  test('ends cached access at now when the store reports no purchase', () => {
    const proSettings = getProSettings(
      { isPro: true, proExpiresAt: FUTURE_INSTANT },
      NO_ACCESS,
      NOW,
    );

    expect(proSettings).toEqual({ isPro: false, proExpiresAt: NOW.toISOString() });
  });

  test.each([null, PAST_INSTANT])('keeps proExpiresAt %s without a purchase', (proExpiresAt) => {
    const proSettings = getProSettings({ isPro: false, proExpiresAt }, NO_ACCESS, NOW);

    expect(proSettings).toEqual({ isPro: false, proExpiresAt });
  });
});
