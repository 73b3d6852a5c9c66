import { rankNeeds } from './scoring.js';

const CHECKLIST_LENGTH = 3;
const MIN_RUNNER_UP_SCORE = 0.2;

// A read stores the titles of its tips, so each title is unique. An action is one of
// `{ timerType }`, `{ entryType }` and `{ trackId }`.
const TIPS = {
  breast: { title: 'Offer a feed', icon: 'mother-nurse', action: { timerType: 'breast' } },
  bottle: {
    title: 'Offer a bottle',
    detail: 'Go slowly, with pauses',
    icon: 'baby-bottle-outline',
    action: { entryType: 'bottle' },
  },
  hungerCues: {
    title: 'Look for hunger cues',
    detail: 'Rooting, or hands to mouth',
    icon: 'eye-outline',
  },
  snack: {
    title: 'Offer some food',
    detail: 'Soft, and sitting up with you',
    icon: 'food-apple-outline',
    action: { entryType: 'solids' },
  },
  infantSleep: {
    title: 'Settle for sleep',
    detail: 'On the back, in an empty crib',
    icon: 'power-sleep',
    action: { timerType: 'sleep' },
  },
  toddlerSleep: {
    title: 'Wind down for sleep',
    detail: 'Dim lights and a quiet story',
    icon: 'power-sleep',
    action: { timerType: 'sleep' },
  },
  whiteNoise: {
    title: 'Play white noise',
    detail: 'Low volume, 2 m away',
    icon: 'waveform',
    action: { trackId: 'white-noise' },
  },
  diaper: {
    title: 'Check the diaper',
    detail: 'And anything tight or too warm',
    icon: 'diaper-outline',
    action: { entryType: 'diaper' },
  },
  burp: {
    title: 'Try a burp',
    detail: 'Hold upright and pat gently',
    icon: 'hand-back-right-outline',
  },
  teething: {
    title: 'Check for teething',
    detail: 'Rub the gums with a clean finger',
    icon: 'tooth-outline',
  },
  hold: { title: 'Hold close', detail: 'Skin to skin, swaying slowly', icon: 'heart-outline' },
  cuddle: {
    title: 'Have a cuddle',
    detail: 'Somewhere calm, talking softly',
    icon: 'heart-outline',
  },
  womb: {
    title: 'Play womb sounds',
    detail: 'Low volume, 2 m away',
    icon: 'heart-pulse',
    action: { trackId: 'womb' },
  },
  lullaby: {
    title: 'Play a lullaby',
    detail: 'Low volume, 2 m away',
    icon: 'music-note',
    action: { trackId: 'brahms-lullaby' },
  },
};

function listFeedTips({ ageMonths, lastFeedType }) {
  if (!lastFeedType) return [TIPS.breast, TIPS.bottle];
  return [TIPS[lastFeedType], ageMonths < 6 ? TIPS.hungerCues : TIPS.snack];
}

/** Returns two tips for each need, the more direct one first. */
function getTipsByNeed({ ageMonths, lastFeedType }) {
  return {
    hungry: listFeedTips({ ageMonths, lastFeedType }),
    tired: [ageMonths < 12 ? TIPS.infantSleep : TIPS.toddlerSleep, TIPS.whiteNoise],
    discomfort: [TIPS.diaper, ageMonths < 6 ? TIPS.burp : TIPS.teething],
    comfort: ageMonths < 3 ? [TIPS.hold, TIPS.womb] : [TIPS.cuddle, TIPS.lullaby],
  };
}

/**
 * Returns two titles for the top need and a third for a close runner-up. For 'unsure' it returns
 * one title for each of the three highest needs. `lastFeedType` is 'breast', 'bottle' or undefined.
 */
export function selectTipTitles({ scores, topLabel, ageMonths, lastFeedType }) {
  const tipsByNeed = getTipsByNeed({ ageMonths, lastFeedType });
  const rankedNeeds = rankNeeds(scores);
  if (topLabel === 'unsure') {
    return rankedNeeds.slice(0, CHECKLIST_LENGTH).map((need) => tipsByNeed[need][0].title);
  }

  const titles = tipsByNeed[topLabel].map((tip) => tip.title);
  const runnerUp = rankedNeeds[1];
  if (scores[runnerUp] >= MIN_RUNNER_UP_SCORE) titles.push(tipsByNeed[runnerUp][0].title);
  return titles;
}

/** A title that is not in the catalog, as synced from another app version, gives a plain tip. */
export const getTip = (title) =>
  Object.values(TIPS).find((tip) => tip.title === title) ?? { title, icon: 'lightbulb-outline' };
