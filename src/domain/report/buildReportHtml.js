import { formatAge } from '../age.js';
import { formatFullDate } from '../format.js';
import { parseCalendarDate, toCalendarDate } from '../time.js';
import { describeDailyAverages } from '../week/dailyAverages.js';
import { formatFullDateRange } from '../week/dateRanges.js';
import { summarizeDays } from '../week/summarizeDays.js';
import { html } from './html.js';
import { renderRhythmChart } from './reportChart.js';
import { renderStyles } from './reportStyles.js';
import { NOT_LOGGED, renderDailyTotals, renderSolids, renderTemperatures } from './reportTables.js';

export const REPORT_DAY_COUNTS = [7, 14, 30];

function renderHeader(child, days, now) {
  const birthText = formatFullDate(parseCalendarDate(child.birthDate));
  return html`<header>
    <div>
      <h1>${child.name}</h1>
      <p>Born ${birthText} · ${formatAge(child.birthDate, now)} old</p>
    </div>
    <div class="period">
      <b>Care log, last ${days.length} days</b>
      <p>${formatFullDateRange(days[0].date, days.at(-1).date)}</p>
    </div>
  </header>`;
}

function renderAverages(days, preferences) {
  const tiles = describeDailyAverages({ days, preferences }).map(
    ({ label, valueText }) =>
      html`<div>
        <p>${label}</p>
        <b>${valueText ?? NOT_LOGGED}</b>
      </div>`,
  );
  return html`<h2>Daily averages</h2>
    <div class="averages">${tiles}</div>
    <p class="footnote">
      Logged by the family in Fennlet. Averages leave out today and days that weren’t logged.
    </p>`;
}

/** Returns a self-contained, printable HTML document for the `dayCount` days that end today. */
export function buildReportHtml({ child, entries, dayCount, now, preferences, colors }) {
  const days = summarizeDays({ entries, lastDate: toCalendarDate(now), dayCount, now });
  const periodEntries = days.flatMap((day) => day.entries);

  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${child.name}: care log</title>
        ${renderStyles(colors)}
      </head>
      <body>
        ${renderHeader(child, days, now)} ${renderAverages(days, preferences)}
        ${renderRhythmChart(days, preferences)} ${renderDailyTotals(days, preferences)}
        <p class="footnote">
          A dash means not logged. Feeds are breast and bottle feeds. A mixed diaper counts as wet
          and as dirty. A stretch of sleep belongs to the day on which it began.
        </p>
        ${renderTemperatures(periodEntries, preferences)}
        ${renderSolids(periodEntries, preferences)}
      </body>
    </html>`;
  return document.source;
}
