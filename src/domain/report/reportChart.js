import { format } from 'date-fns/format';
import { parseCalendarDate } from '../time.js';
import { listHourLabels } from '../week/chartText.js';
import { html } from './html.js';

// Sizes are SVG user units. Printing keeps SVG fills, whereas it can drop CSS backgrounds.
const WIDTH = 700;
const HEIGHT = 270;
const PLOT = { left: 44, top: 6, height: 228 };
const COLUMN_GAP = 4;
const FEED_MARK_HEIGHT = 2.5;

const toY = (dayFraction) => PLOT.top + dayFraction * PLOT.height;

function renderColumn(day, left, width) {
  const renderBar = (className, top, height) =>
    html`<rect
      class="${className}"
      x="${left}"
      y="${top}"
      width="${width}"
      height="${height}"
      rx="2"
    />`;
  const date = parseCalendarDate(day.date);
  const center = left + width / 2;

  return [
    renderBar('track', PLOT.top, PLOT.height),
    day.sleepBands.map(({ startFraction, endFraction }) =>
      renderBar('sleep', toY(startFraction), Math.max(1, toY(endFraction) - toY(startFraction))),
    ),
    day.feedFractions.map((fraction) =>
      renderBar('feed', toY(fraction) - FEED_MARK_HEIGHT / 2, FEED_MARK_HEIGHT),
    ),
    html`<text class="day" x="${center}" y="${toY(1) + 16}">${date.getDate()}</text>`,
    html`<text class="weekday" x="${center}" y="${toY(1) + 29}">${format(date, 'EEEEEE')}</text>`,
  ];
}

export function renderRhythmChart(days, preferences) {
  const columnPitch = (WIDTH - PLOT.left + COLUMN_GAP) / days.length;
  const columns = days.map((day, index) =>
    renderColumn(day, PLOT.left + index * columnPitch, columnPitch - COLUMN_GAP),
  );
  const hourLabels = listHourLabels(preferences).map(
    (label, index, labels) =>
      html`<text y="${toY(index / (labels.length - 1)) + 4}">${label}</text>`,
  );

  return html`<section class="unbroken">
    <h2>
      Daily rhythm
      <span class="legend"><b class="sleep">■</b> Sleep <b class="feed">■</b> Feeds</span>
    </h2>
    <svg
      viewBox="0 0 ${WIDTH} ${HEIGHT}"
      role="img"
      aria-label="Sleep and feeds by time of day. The daily totals follow."
    >
      ${hourLabels}${columns}
    </svg>
  </section>`;
}
