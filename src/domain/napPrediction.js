import { listCareEvents } from './routine/careEvents.js';
import {
  findWeightedMedian,
  findWeightedMode,
  getClockOffsetMinutes,
  getRecencyWeight,
} from './routine/weighting.js';
import { MINUTE_MS } from './time.js';

// A shorter gap interrupts one sleep. A longer gap contains a sleep that was not logged.
const AWAKE_RANGE_MINUTES = { min: 10, max: 8 * 60 };
const MIN_WAKE_PERIOD_COUNT = 5;

const HALF_LIFE_DAYS = 6;
const CLOCK_BANDWIDTH_MINUTES = 150;
const LOG_SLEEP_BANDWIDTH = 1.2;
const LOG_SLEEP_OFFSET_MINUTES = 10;
const MIN_SIMILARITY = 0.02;
const RELATIVE_MODE_BANDWIDTH = 0.35;
// Unlogged naps add a second peak of long periods, so the search starts below the median.
const MODE_START_QUANTILE = 1 / 3;

// 0 is a child who naps after a fixed time awake, and 1 a child who naps at a fixed time of day.
const CLOCK_DEPENDENCES = [0, 0.5, 1];

/** Merges overlapping, duplicated and briefly interrupted sleeps. */
function listMergedSleeps(events) {
  const sleeps = [];
  for (const { need, startMs, endMs } of events) {
    if (need !== 'tired') continue;
    const previous = sleeps.at(-1);
    if (previous && startMs - previous.endMs < AWAKE_RANGE_MINUTES.min * MINUTE_MS) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      sleeps.push({ startMs, endMs });
    }
  }
  return sleeps;
}

const getLogSleepMinutes = ({ startMs, endMs }) =>
  Math.log((endMs - startMs) / MINUTE_MS + LOG_SLEEP_OFFSET_MINUTES);

/** Returns the completed wake periods, weighted by recency and by similarity to the current one. */
function listWakePeriods(sleeps) {
  const lastSleep = sleeps.at(-1);
  const periods = sleeps.slice(0, -1).map((sleep, index) => {
    const clockOffsetMinutes = getClockOffsetMinutes(lastSleep.endMs, sleep.endMs);
    const squaredDistance =
      (clockOffsetMinutes / CLOCK_BANDWIDTH_MINUTES) ** 2 +
      ((getLogSleepMinutes(lastSleep) - getLogSleepMinutes(sleep)) / LOG_SLEEP_BANDWIDTH) ** 2;
    const similarity = Math.exp(-squaredDistance) + MIN_SIMILARITY;
    return {
      awakeMinutes: (sleeps[index + 1].startMs - sleep.endMs) / MINUTE_MS,
      clockOffsetMinutes,
      weight: similarity * getRecencyWeight(lastSleep.endMs - sleep.endMs, HALF_LIFE_DAYS),
    };
  });
  return periods.filter((period) => period.awakeMinutes <= AWAKE_RANGE_MINUTES.max);
}

const toSamples = (periods, clockDependence) =>
  periods.map(({ awakeMinutes, clockOffsetMinutes, weight }) => ({
    value: awakeMinutes - clockDependence * clockOffsetMinutes,
    weight,
  }));

/**
 * Returns the mode under the clock dependence with which the periods agree best. Unlike the mean
 * and the median, the mode is not lengthened by periods that contain an unlogged nap.
 */
function estimateAwakeMinutes(periods) {
  const bandwidth = RELATIVE_MODE_BANDWIDTH * findWeightedMedian(toSamples(periods, 0));
  const modes = CLOCK_DEPENDENCES.map((clockDependence) =>
    findWeightedMode(toSamples(periods, clockDependence), {
      bandwidth,
      startQuantile: MODE_START_QUANTILE,
    }),
  );
  const densestMode = modes.reduce((best, mode) => (mode.density > best.density ? mode : best));
  return Math.max(AWAKE_RANGE_MINUTES.min, densestMode.value);
}

/**
 * Returns the Date on which this child usually falls asleep after the latest waking, or null
 * while asleep, without a recent sleep, or with too little history. The Date can be before `now`.
 */
export function predictNapStart({ entries, now }) {
  const sleeps = listMergedSleeps(listCareEvents(entries, now));
  if (sleeps.length === 0) return null;

  const wakeMs = sleeps.at(-1).endMs;
  const awakeMinutes = (now.getTime() - wakeMs) / MINUTE_MS;
  if (awakeMinutes < 0 || awakeMinutes > AWAKE_RANGE_MINUTES.max) return null;

  const periods = listWakePeriods(sleeps);
  if (periods.length < MIN_WAKE_PERIOD_COUNT) return null;
  return new Date(wakeMs + Math.round(estimateAwakeMinutes(periods)) * MINUTE_MS);
}
