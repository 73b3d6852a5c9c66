import { rankNeeds } from './scoring.js';
import { TIPS } from './tipCatalog.js';

const CHECKLIST_LENGTH = 3;
const MIN_RUNNER_UP_SCORE = 0.2;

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
