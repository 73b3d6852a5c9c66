import { getAgeMonths } from '../age.js';

export const FEVER_C = 38;
export const LOW_TEMPERATURE_C = 36;
export const HIGH_FEVER_C = 39;
export const VERY_HIGH_FEVER_C = 40;

const createUrgentAdvice = (flag, explanation) => ({
  flag,
  isUrgent: true,
  headline: 'Contact a doctor now',
  explanation,
});

/** Returns 'fever', 'low', or null for a normal or missing `tempC`. */
export function getTemperatureFlag(tempC) {
  if (tempC == null) return null;
  if (tempC >= FEVER_C) return 'fever';
  return tempC < LOW_TEMPERATURE_C ? 'low' : null;
}

/**
 * Returns `{ flag, isUrgent, headline, explanation }` for the child's age at `measuredAt`
 * (a Date or an ISO string), or null when `tempC` is not flagged.
 */
export function getTemperatureAdvice({ tempC, birthDate, measuredAt }) {
  const flag = getTemperatureFlag(tempC);
  if (!flag) return null;
  if (flag === 'low') {
    return createUrgentAdvice(flag, 'A temperature this low can be a sign of serious illness.');
  }

  const ageMonths = getAgeMonths(birthDate, new Date(measuredAt));
  if (ageMonths < 3) {
    return createUrgentAdvice(
      flag,
      'A fever under 3 months can be serious, even if your baby seems well.',
    );
  }
  if (ageMonths < 6 && tempC >= HIGH_FEVER_C) {
    return createUrgentAdvice(flag, 'A fever this high under 6 months needs to be checked.');
  }
  if (tempC >= VERY_HIGH_FEVER_C) {
    return createUrgentAdvice(flag, 'A fever this high needs to be checked at any age.');
  }
  return {
    flag,
    isUrgent: false,
    headline: 'Call a doctor if worried',
    explanation: 'This is a fever. Offer feeds often, and call if your baby seems unwell.',
  };
}
