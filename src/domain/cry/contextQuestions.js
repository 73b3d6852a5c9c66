// A value this old more often means unlogged care than a real gap.
const STALE_MINUTES = 6 * 60;
const HALF_HOUR_MINUTES = 30;

const FEED_OPTIONS = [
  { minutes: 15, label: '15 min' },
  { minutes: 60, label: '1 h' },
  { minutes: 120, label: '2 h' },
  { minutes: 180, label: '3 h+' },
];

function createAwakeOption(unroundedMinutes, suffix = '') {
  const minutes = Math.round(unroundedMinutes / HALF_HOUR_MINUTES) * HALF_HOUR_MINUTES;
  if (minutes < 60) return { minutes, label: `${minutes} min` };
  const fraction = minutes % 60 === 0 ? '' : '½';
  return { minutes, label: `${Math.floor(minutes / 60)}${fraction} h${suffix}` };
}

/** Returns `{ minutes, label }` options by context field. The last awake option is past the window. */
export function getContextOptions({ minMinutes, maxMinutes }) {
  return {
    minsSinceFeed: FEED_OPTIONS,
    minsAwake: [
      { minutes: 5, label: '5 min' },
      createAwakeOption(minMinutes / 2),
      createAwakeOption(minMinutes),
      createAwakeOption(maxMinutes + HALF_HOUR_MINUTES, '+'),
    ],
  };
}

/** Returns the fields of `contextSnapshot` for which the log has nothing recent. */
export const listMissingFields = (contextSnapshot) =>
  ['minsSinceFeed', 'minsAwake'].filter(
    (field) => (contextSnapshot[field] ?? Infinity) > STALE_MINUTES,
  );
