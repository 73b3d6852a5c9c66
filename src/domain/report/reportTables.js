import { format } from 'date-fns/format';
import { formatDuration, formatTemperature, formatTime, formatVolume } from '../format.js';
import { getTemperatureFlag } from '../log/temperatureAdvice.js';
import { parseCalendarDate } from '../time.js';
import { html } from './html.js';

export const NOT_LOGGED = '–';
const FLAG_LABELS = { fever: 'fever', low: 'low' };

const formatDay = (date) => format(date, 'EEE d MMM');

const formatEntryTime = ({ startAt }, preferences) =>
  `${formatDay(new Date(startAt))}, ${formatTime(startAt, preferences)}`;

// The title is part of thead, so it stays with the first row and repeats on each page.
function renderTable({ title, className, columnLabels, rows }) {
  if (rows.length === 0)
    return html`<section class="unbroken">
      <h2>${title}</h2>
      <p>None logged.</p>
    </section>`;

  const headerCells = columnLabels.map((label) => html`<th scope="col">${label}</th>`);
  const renderCell = (cell) => html`<td>${cell}</td>`;
  return html`<table class="${className}">
    <thead>
      <tr>
        <td class="title" colspan="${columnLabels.length}"><h2>${title}</h2></td>
      </tr>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function listTotalCells(day, preferences) {
  const dayText = formatDay(parseCalendarDate(day.date));
  const formatDiaperCount = (count) => (day.diaperCount > 0 ? count : NOT_LOGGED);
  return [
    day.isComplete ? dayText : `${dayText} (so far)`,
    day.sleepMinutes ? formatDuration(day.sleepMinutes) : NOT_LOGGED,
    day.longestSleepMinutes ? formatDuration(day.longestSleepMinutes) : NOT_LOGGED,
    day.feedCount || NOT_LOGGED,
    day.bottleMl ? formatVolume(day.bottleMl, preferences) : NOT_LOGGED,
    formatDiaperCount(day.diaperCount),
    formatDiaperCount(day.wetDiaperCount),
    formatDiaperCount(day.dirtyDiaperCount),
  ];
}

export const renderDailyTotals = (days, preferences) =>
  renderTable({
    title: 'Daily totals',
    className: 'totals',
    columnLabels: [
      'Day',
      'Sleep',
      'Longest stretch',
      'Feeds',
      'Bottle milk',
      'Diapers',
      'Wet',
      'Dirty',
    ],
    rows: days.map((day) => listTotalCells(day, preferences)),
  });

function renderReading(tempC, preferences) {
  const reading = formatTemperature(tempC, preferences);
  const flag = getTemperatureFlag(tempC);
  return flag ? html`<b class="flagged">${reading}, ${FLAG_LABELS[flag]}</b>` : reading;
}

export const renderTemperatures = (entries, preferences) =>
  renderTable({
    title: 'Temperatures',
    className: 'events',
    columnLabels: ['Time', 'Reading', 'Note'],
    rows: entries
      .filter((entry) => entry.type === 'temperature' && entry.tempC != null)
      .map((entry) => [
        formatEntryTime(entry, preferences),
        renderReading(entry.tempC, preferences),
        entry.note,
      ]),
  });

export const renderSolids = (entries, preferences) =>
  renderTable({
    title: 'Solids',
    className: 'events',
    columnLabels: ['Time', 'Food', 'Note'],
    rows: entries
      .filter((entry) => entry.type === 'solids')
      .map((entry) => [formatEntryTime(entry, preferences), entry.food || NOT_LOGGED, entry.note]),
  });
