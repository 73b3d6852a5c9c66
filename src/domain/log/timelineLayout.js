import { HOUR_MS } from '../time.js';
import { getDayInterval, isInInterval } from './dayInterval.js';
import { getSleepInterval } from './sleepIntervals.js';

const MAX_NESTING_DEPTH = 2;
// In points. Adjacent rows can overlap by a floating-point error.
const MIN_OVERLAP = 0.5;

/** Returns `{ entry, startMs, endMs }`, clipped to `day`, for each entry that appears on it. */
function listDayIntervals(entries, day, now) {
  return entries.flatMap((entry) => {
    const startMs = Date.parse(entry.startAt);
    const endMs = entry.type === 'sleep' ? getSleepInterval(entry, now).endMs : startMs;
    const isContinued = startMs < day.startMs && endMs > day.startMs;
    if (!isContinued && !isInInterval(startMs, day)) return [];
    return { entry, startMs: Math.max(startMs, day.startMs), endMs: Math.min(endMs, day.endMs) };
  });
}

/** Adds `top` to each of the ascending `anchors`: to scale, but never inside the previous row. */
function positionAnchors(anchors, hourHeight) {
  let top = 0;
  return anchors.map((anchor, index) => {
    const previous = anchors[index - 1];
    if (previous) {
      const scaledDistance = ((anchor.startMs - previous.startMs) * hourHeight) / HOUR_MS;
      top += Math.max(scaledDistance, previous.rowHeight);
    }
    return { ...anchor, top };
  });
}

function interpolateTop(anchors, instantMs) {
  const nextIndex = anchors.findIndex((anchor) => anchor.startMs >= instantMs);
  const next = anchors[nextIndex];
  if (next.startMs === instantMs) return next.top;

  const previous = anchors[nextIndex - 1];
  const fraction = (instantMs - previous.startMs) / (next.startMs - previous.startMs);
  return previous.top + fraction * (next.top - previous.top);
}

function createItems(anchors) {
  const items = [];
  for (const { entry, endMs, top, rowHeight } of anchors.filter((anchor) => anchor.entry)) {
    const enclosingItem = items.findLast((item) => item.top + item.height - top > MIN_OVERLAP);
    if (enclosingItem) enclosingItem.isEnclosing = true;
    items.push({
      entry,
      top,
      height: Math.max(rowHeight, interpolateTop(anchors, endMs) - top),
      isEnclosing: false,
      depth: enclosingItem ? Math.min(enclosingItem.depth + 1, MAX_NESTING_DEPTH) : 0,
    });
  }
  return items;
}

function createHourMarks(anchors, day) {
  const hourMarks = [];
  for (let instantMs = day.startMs; instantMs < day.endMs; instantMs += HOUR_MS) {
    hourMarks.push({ instantMs, top: interpolateTop(anchors, instantMs) });
  }
  return hourMarks;
}

/**
 * Positions the entries of `date` on a vertical time axis of `hourHeight` points an hour. Where
 * entries are closer than `getRowHeight(entry)`, the axis stretches, so each entry has a whole row
 * that starts at its time. `depth` counts the sleeps that enclose an item. `nowTop` is null on
 * other days.
 */
export function computeTimelineLayout({ entries, date, now, hourHeight, getRowHeight }) {
  const day = getDayInterval(date);
  const rows = listDayIntervals(entries, day, now).map((interval) => ({
    ...interval,
    rowHeight: getRowHeight(interval.entry),
  }));
  if (isInInterval(now.getTime(), day)) {
    rows.push({ startMs: now.getTime(), rowHeight: 0, isNow: true });
    rows.sort((first, second) => first.startMs - second.startMs);
  }
  const anchors = positionAnchors(
    [{ startMs: day.startMs, rowHeight: 0 }, ...rows, { startMs: day.endMs, rowHeight: 0 }],
    hourHeight,
  );

  return {
    items: createItems(anchors),
    hourMarks: createHourMarks(anchors, day),
    nowTop: anchors.find((anchor) => anchor.isNow)?.top ?? null,
    height: anchors.at(-1).top,
  };
}
