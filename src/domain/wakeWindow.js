import { getAgeMonths } from './age.js';

const WAKE_WINDOWS = [
  { belowAgeMonths: 1, minMinutes: 45, maxMinutes: 60 },
  { belowAgeMonths: 3, minMinutes: 60, maxMinutes: 90 },
  { belowAgeMonths: 6, minMinutes: 90, maxMinutes: 150 },
  { belowAgeMonths: 9, minMinutes: 120, maxMinutes: 180 },
  { belowAgeMonths: 12, minMinutes: 180, maxMinutes: 240 },
  { belowAgeMonths: Infinity, minMinutes: 240, maxMinutes: 360 },
];

/** Returns `{ minMinutes, maxMinutes }`, the usual time awake between sleeps at the child's age. */
export function getWakeWindow(birthDate, now) {
  const ageMonths = getAgeMonths(birthDate, now);
  const { minMinutes, maxMinutes } = WAKE_WINDOWS.find((band) => ageMonths < band.belowAgeMonths);
  return { minMinutes, maxMinutes };
}
