import { getAgeMonths } from '../age.js';
import { getWakeWindow } from '../wakeWindow.js';
import { normalizeWeights } from './weighting.js';

// The minutes after which a feed or a diaper change is as likely to be due as not.
const CARE_INTERVALS = [
  { belowAgeMonths: 1, feedMinutes: 130, diaperMinutes: 150 },
  { belowAgeMonths: 3, feedMinutes: 140, diaperMinutes: 160 },
  { belowAgeMonths: 6, feedMinutes: 160, diaperMinutes: 200 },
  { belowAgeMonths: Infinity, feedMinutes: 180, diaperMinutes: 240 },
];

const MIN_URGENCY = 0.05;
// A diaper that is due causes fewer cries than a feed or a sleep that is due.
const DIAPER_URGENCY_SCALE = 0.7;

// An unknown value counts as partway to due, never as overdue.
const UNKNOWN_FEED_MINUTES = 115;
const UNKNOWN_DUE_FRACTION = 0.65;

/** Rises from MIN_URGENCY by 1 in total, and by half of that at a `dueFraction` of 1. */
function getUrgency(dueFraction, steepness) {
  const odds = dueFraction ** steepness;
  return MIN_URGENCY + odds / (1 + odds);
}

const getDueFraction = (minutes, dueMinutes) =>
  minutes === null ? UNKNOWN_DUE_FRACTION : minutes / dueMinutes;

/** Returns, for each care need, the minutes after which it is commonly due at the child's age. */
export function getDueMinutes(birthDate, now) {
  const ageMonths = getAgeMonths(birthDate, now);
  const intervals = CARE_INTERVALS.find((band) => ageMonths < band.belowAgeMonths);
  const { minMinutes, maxMinutes } = getWakeWindow(birthDate, now);
  return {
    hungry: intervals.feedMinutes,
    tired: (minMinutes + maxMinutes) / 2,
    discomfort: intervals.diaperMinutes,
  };
}

/** Returns the share of each care need that any child of this age would have in `situation`. */
export function estimateAgeShares({ minsSinceFeed, minsAwake, minsSinceDiaper }, dueMinutes) {
  const hungry = getUrgency((minsSinceFeed ?? UNKNOWN_FEED_MINUTES) / dueMinutes.hungry, 3);
  const tired = getUrgency(getDueFraction(minsAwake, dueMinutes.tired), 2);
  const diaperUrgency = getUrgency(getDueFraction(minsSinceDiaper, dueMinutes.discomfort), 1.5);
  // Many families log no diapers, so an unknown diaper never leads, even by elimination.
  const maxDiaperUrgency = minsSinceDiaper === null ? Math.max(hungry, tired) : Infinity;
  const discomfort = DIAPER_URGENCY_SCALE * Math.min(diaperUrgency, maxDiaperUrgency);
  return normalizeWeights({ hungry, tired, discomfort });
}
