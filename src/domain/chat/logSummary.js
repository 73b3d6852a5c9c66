import { formatAge } from '../age.js';
import {
  findLastEntry,
  findLastFeed,
  findRunningTimer,
  getWakeTime,
  isExpiredTimer,
  isFeed,
} from '../entryQueries.js';
import {
  formatCount,
  formatDuration,
  formatTemperature,
  formatTime,
  formatVolume,
} from '../format.js';
import { getSleepInterval } from '../log/sleepIntervals.js';
import { CRY_LABELS } from '../recordSchemas.js';
import { DAY_MS, getMinutesBetween, MINUTE_MS } from '../time.js';

export const SUMMARY_PERIOD_MS = 2 * DAY_MS;

const NOTHING_LOGGED = 'none logged';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const filterByType = (entries, type) => entries.filter((entry) => entry.type === type);

/** Returns "2 wet, 1 dirty" for the `labels` that occur in `values`. */
function formatOccurrences(values, labels) {
  return labels
    .filter((label) => values.includes(label))
    .map((label) => `${values.filter((value) => value === label).length} ${label}`)
    .join(', ');
}

function formatTotal(count, details) {
  if (count === 0) return NOTHING_LOGGED;
  return details ? `${count} (${details})` : String(count);
}

function describeFeeds(feeds, preferences) {
  const breastFeeds = filterByType(feeds, 'breast');
  const bottles = filterByType(feeds, 'bottle');
  const breastMinutes = sumValues(
    breastFeeds.map(({ startAt, endAt }) => getMinutesBetween(startAt, endAt ?? startAt)),
  );
  const bottleMl = sumValues(bottles.map((bottle) => bottle.amountMl ?? 0));
  const breastTotal = breastMinutes >= 1 ? `, ${formatDuration(breastMinutes)}` : '';
  const bottleTotal = bottleMl > 0 ? `, ${formatVolume(bottleMl, preferences)}` : '';
  const details = [
    breastFeeds.length > 0 && `${breastFeeds.length} breast${breastTotal}`,
    bottles.length > 0 && `${bottles.length} bottle${bottleTotal}`,
  ];
  return formatTotal(feeds.length, details.filter(Boolean).join('; '));
}

/** Clips each sleep to the period, and counts time that two sleeps share once. */
function describeSleep(sleeps, period, now) {
  const durationsMinutes = [];
  let countedUntilMs = period.startMs;
  for (const sleep of sleeps) {
    const interval = getSleepInterval(sleep, now);
    const startMs = Math.max(interval.startMs, countedUntilMs);
    const endMs = Math.min(interval.endMs, period.endMs);
    if (endMs <= startMs) continue;
    durationsMinutes.push((endMs - startMs) / MINUTE_MS);
    countedUntilMs = endMs;
  }
  if (durationsMinutes.length === 0) return NOTHING_LOGGED;

  const sleepCount = formatCount(durationsMinutes.length, 'sleep');
  const longestDuration = formatDuration(Math.max(...durationsMinutes));
  return `${formatDuration(sumValues(durationsMinutes))} (${sleepCount}, longest ${longestDuration})`;
}

function describeDiapers(diapers) {
  const diaperKinds = diapers.map((diaper) => diaper.diaperKind);
  return formatTotal(diapers.length, formatOccurrences(diaperKinds, ['wet', 'dirty', 'mixed']));
}

function describeTemperatures(readings, preferences) {
  const describeReading = ({ tempC, startAt }) =>
    `${formatTemperature(tempC, preferences)} at ${formatTime(startAt, preferences)}`;
  if (readings.length === 1) return describeReading(readings[0]);

  const sortedReadings = [...readings].sort((first, second) => first.tempC - second.tempC);
  return [
    `latest ${describeReading(readings.at(-1))}`,
    `highest ${describeReading(sortedReadings.at(-1))}`,
    `lowest ${describeReading(sortedReadings[0])}`,
  ].join(', ');
}

function describePeriod(period, { entries, cryReads, preferences, now }) {
  const isInPeriod = (instant) =>
    Date.parse(instant) >= period.startMs && Date.parse(instant) < period.endMs;
  const periodEntries = entries.filter((entry) => isInPeriod(entry.startAt));
  const meals = filterByType(periodEntries, 'solids');
  const readings = periodEntries.filter((entry) => entry.tempC != null);
  const cryLabels = cryReads
    .filter((read) => isInPeriod(read.at))
    .map((read) => read.actualLabel ?? read.topLabel);
  return [
    `Feeds: ${describeFeeds(periodEntries.filter(isFeed), preferences)}`,
    `Sleep: ${describeSleep(filterByType(entries, 'sleep'), period, now)}`,
    `Diapers: ${describeDiapers(filterByType(periodEntries, 'diaper'))}`,
    meals.length > 0 && `Solids: ${formatCount(meals.length, 'meal')}`,
    readings.length > 0 && `Temperature: ${describeTemperatures(readings, preferences)}`,
    cryLabels.length > 0 && `Cry reads: ${formatOccurrences(cryLabels, CRY_LABELS)}`,
  ];
}

function describePresent({ child, entries, preferences, now }) {
  const describeTime = (instant) =>
    `${formatTime(instant, preferences)} (${formatDuration(getMinutesBetween(instant, now))} ago)`;
  const recentEntries = entries.filter(
    (entry) => now - Date.parse(entry.startAt) <= SUMMARY_PERIOD_MS,
  );
  const lastFeed = findLastFeed(recentEntries);
  const lastDiaper = findLastEntry(recentEntries, 'diaper');
  const runningSleep = findRunningTimer(recentEntries, 'sleep');
  const wakeTime = getWakeTime(recentEntries, now);
  return [
    `Age: ${formatAge(child.birthDate, now)} old`,
    `Local time: ${formatTime(now, preferences)}`,
    lastFeed && `Last feed: ${describeTime(lastFeed.startAt)}`,
    lastDiaper && `Last diaper: ${describeTime(lastDiaper.startAt)}`,
    runningSleep &&
      !isExpiredTimer(runningSleep, now) &&
      `Asleep since: ${describeTime(runningSleep.startAt)}`,
    wakeTime && `Awake since: ${describeTime(wakeTime)}`,
  ];
}

/**
 * Returns the text that accompanies a question: sections separated by an empty line, each a title
 * followed by "Label: value" lines. It reads no field that holds a name, a note or other free text.
 */
export function buildLogSummary({ child, entries, cryReads, preferences, now }) {
  const log = { child, entries, cryReads, preferences, now };
  const dayAgoMs = now - DAY_MS;
  const sections = [
    ['Right now', ...describePresent(log)],
    // An entry can start up to 5 minutes in the future.
    ['Last 24 hours', ...describePeriod({ startMs: dayAgoMs, endMs: Infinity }, log)],
    [
      'The 24 hours before',
      ...describePeriod({ startMs: now - SUMMARY_PERIOD_MS, endMs: dayAgoMs }, log),
    ],
  ];
  return sections.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** Splits the text of buildLogSummary into `[{ title, rows: [{ label, value }] }]`. */
export function parseLogSummary(summary) {
  return summary.split('\n\n').map((section) => {
    const [title, ...lines] = section.split('\n');
    const rows = lines.map((line) => line.split(': ')).map(([label, value]) => ({ label, value }));
    return { title, rows };
  });
}
