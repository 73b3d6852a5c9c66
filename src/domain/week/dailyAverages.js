import { formatDecimal, formatDuration } from '../format.js';
import { convertFromMl } from '../units.js';

const roundToStep = (value, step) => Math.round(value / step) * step;

// `round` gives the number in the displayed unit and precision, and `format` takes that number.
const DURATION = { round: (minutes) => Math.round(minutes), format: formatDuration };
const COUNT = {
  round: (count) => roundToStep(count, 0.1),
  format: (count, preferences) => formatDecimal(count, 1, preferences),
  decreaseWord: 'fewer',
};
const VOLUME = {
  round: (amountMl, { unitVolume }) =>
    roundToStep(convertFromMl(amountMl, unitVolume), unitVolume === 'oz' ? 0.1 : 1),
  format: (amount, preferences) =>
    `${formatDecimal(amount, 1, preferences)} ${preferences.unitVolume}`,
};

// The end of the previous night's sleep does not make a day a logged one.
const hasSleep = (day) => day.longestSleepMinutes > 0;
const hasFeeds = (day) => day.feedCount > 0;
const hasDiapers = (day) => day.diaperCount > 0;

const METRICS = [
  {
    key: 'sleepMinutes',
    label: 'Sleep a day',
    entryType: 'sleep',
    isLogged: hasSleep,
    ...DURATION,
  },
  { key: 'feedCount', label: 'Feeds a day', entryType: 'breast', isLogged: hasFeeds, ...COUNT },
  {
    key: 'diaperCount',
    label: 'Diapers a day',
    entryType: 'diaper',
    isLogged: hasDiapers,
    ...COUNT,
  },
  {
    key: 'bottleMl',
    label: 'Bottle milk',
    entryType: 'bottle',
    isLogged: hasFeeds,
    ...VOLUME,
  },
  {
    key: 'longestSleepMinutes',
    label: 'Longest stretch',
    entryType: 'sleep',
    isLogged: hasSleep,
    ...DURATION,
  },
];

/** Averages over the complete days on which the metric was logged. Returns null if there is none. */
function computeAverage(metric, days, preferences) {
  const loggedDays = days.filter((day) => day.isComplete && metric.isLogged(day));
  const total = loggedDays.reduce((sum, day) => sum + day[metric.key], 0);
  return total === 0 ? null : metric.round(total / loggedDays.length, preferences);
}

function describeChange({ format, decreaseWord = 'less' }, difference, preferences) {
  if (difference === 0) return 'No change';
  return `${format(Math.abs(difference), preferences)} ${difference > 0 ? 'more' : decreaseWord}`;
}

/**
 * Returns `{ key, label, entryType, valueText, changeText }` for each metric. A text is null when
 * `days`, or `previousDays` for the change, have no average.
 */
export function describeDailyAverages({ days, previousDays = [], preferences }) {
  return METRICS.map((metric) => {
    const average = computeAverage(metric, days, preferences);
    const previousAverage = computeAverage(metric, previousDays, preferences);
    const isComparable = average !== null && previousAverage !== null;
    return {
      key: metric.key,
      label: metric.label,
      entryType: metric.entryType,
      valueText: average === null ? null : metric.format(average, preferences),
      changeText: isComparable
        ? describeChange(metric, average - previousAverage, preferences)
        : null,
    };
  });
}
