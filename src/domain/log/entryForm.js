import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { findLastEntry, findRunningTimer, isRunningTimer, TIMER_TYPES } from '../entryQueries.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { MEASUREMENTS_BY_TYPE } from './measurements.js';
import { resolveRepeatedHour } from './repeatedHour.js';
import { suggestNextSide } from './suggestNextSide.js';
import { isStaleTimer } from './timers.js';

const MAX_RECENT_FOODS = 6;

/** Returns the fields with which a new entry starts, so that the usual case needs no input. */
function createDraftEntry({ childId, type, entries }) {
  const lastEntry = findLastEntry(entries, type);
  const defaultsByType = {
    breast: { side: suggestNextSide(entries) },
    bottle: { amountMl: lastEntry?.amountMl, milkKind: lastEntry?.milkKind ?? 'breastmilk' },
    pumping: { amountMl: lastEntry?.amountMl, side: lastEntry?.side ?? 'both' },
  };
  return { childId, type, ...defaultsByType[type] };
}

/**
 * Returns what the sheet opens to log `type`: its running timer, of which a child has only one,
 * or a draft, which has no id. With `startAt`, the draft is a past entry and never a timer.
 */
export function getEntryToOpen({ childId, type, startAt, entries }) {
  const draftEntry = createDraftEntry({ childId, type, entries });
  if (!startAt) return findRunningTimer(entries, type) ?? draftEntry;
  return { ...draftEntry, startAt, endAt: TIMER_TYPES.includes(type) ? startAt : undefined };
}

/**
 * Returns the form's values for `entry`, a stored entry or a draft. A null `startAt` or `endAt`
 * means the moment of saving. `fixedTime` names the time that a chosen duration leaves unchanged.
 */
export function createFormValues({ entry, entries, preferences, now }) {
  const measurement = MEASUREMENTS_BY_TYPE[entry.type];
  const storedNumber = measurement && entry[measurement.field];
  const isEndRequired = Boolean(entry.id) && isStaleTimer(entry, entries, now);

  return {
    startAt: entry.startAt ? new Date(entry.startAt) : null,
    endAt: entry.endAt ? new Date(entry.endAt) : null,
    fixedTime: entry.startAt ? 'startAt' : 'endAt',
    isRunning: isRunningTimer(entry) && !isEndRequired,
    isEndRequired,
    numberText: storedNumber == null ? '' : measurement.formatNumber(storedNumber, preferences),
    side: entry.side ?? null,
    milkKind: entry.milkKind ?? null,
    diaperKind: entry.diaperKind ?? null,
    food: entry.food ?? '',
    note: entry.note ?? '',
  };
}

/**
 * A picker keeps the date when only the time changes. A time more than half a day too late or too
 * early lies across midnight: 23:50 picked at 00:20, or an end of 05:00 for a start of 22:30.
 */
function resolveMidnight({ values, field, pickedAt, now }) {
  const isFarLater = (later, earlier) => isSameDay(later, earlier) && later - earlier > DAY_MS / 2;
  if (isFarLater(pickedAt, now)) return addDays(pickedAt, -1);

  const isEndOnNextDay = field === 'endAt' && isFarLater(values.startAt ?? now, pickedAt);
  const nextDayAt = addDays(pickedAt, 1);
  return isEndOnNextDay && nextDayAt <= now ? nextDayAt : pickedAt;
}

/** Returns the changes that set `field` ('startAt' or 'endAt') to a picker's result. */
export function getTimeChanges({ values, field, pickedAt, now }) {
  const resolvedAt = resolveRepeatedHour({
    pickedAt: resolveMidnight({ values, field, pickedAt, now }),
    previousAt: values[field] ?? now,
    now,
  });
  const changes = { [field]: resolvedAt, fixedTime: field };
  // An end equal to the start means that the duration is unknown, so it follows the start.
  const isDurationUnknown = values.endAt && values.endAt.getTime() === values.startAt?.getTime();
  return isDurationUnknown ? { ...changes, endAt: resolvedAt } : changes;
}

/** Returns the changes that make the entry last `durationMinutes`. */
export function getDurationChanges({ values, durationMinutes, now }) {
  const durationMs = durationMinutes * MINUTE_MS;
  if (values.fixedTime === 'startAt') {
    return { endAt: new Date(values.startAt.getTime() + durationMs) };
  }
  const endAt = values.endAt ?? now;
  return { startAt: new Date(endAt.getTime() - durationMs), endAt };
}

/** Returns the distinct foods of `entries`, latest first. */
export function listRecentFoods(entries) {
  const foods = entries.filter((entry) => entry.food).map((entry) => entry.food);
  return [...new Set(foods.reverse())].slice(0, MAX_RECENT_FOODS);
}
