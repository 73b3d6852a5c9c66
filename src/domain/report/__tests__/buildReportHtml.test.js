import { METRIC_PREFERENCES, US_PREFERENCES } from '../../../../test/preferences.js';
import { buildChild, buildEntry } from '../../../../test/records.js';
import { DAY_COLORS } from '../../../constants/colors.js';
import { buildReportHtml, REPORT_DAY_COUNTS } from '../buildReportHtml.js';

const YESTERDAY = '2026-01-08T14:30';

const buildReport = (options) =>
  buildReportHtml({
    child: buildChild(),
    entries: [],
    dayCount: 7,
    now: new Date('2026-01-09T12:00:00Z'),
    preferences: METRIC_PREFERENCES,
    colors: DAY_COLORS,
    ...options,
  });
const buildReportText = (options) => buildReport(options).replace(/(<[^>]*>|\s)+/g, ' ');

test.each(REPORT_DAY_COUNTS)('draws one column for each of %i days', (dayCount) => {
  expect(buildReport({ dayCount }).match(/class="track"/g)).toHaveLength(dayCount);
});

test('lists the totals of a day', () => {
  const entries = [
    buildEntry({ type: 'sleep', startAt: '2026-01-08T10:00', endAt: '2026-01-08T11:30' }),
    buildEntry({ type: 'bottle', startAt: YESTERDAY }),
    buildEntry({ type: 'diaper', startAt: YESTERDAY }),
  ];
  expect(buildReportText({ entries })).toContain('Thu 8 Jan 1 h 30 min 1 h 30 min 1 120 ml 1 1 0');
});

test('marks today as partial', () => {
  expect(buildReportText()).toContain('Fri 9 Jan (so far)');
});

test('flags a fever in the chosen units', () => {
  const entries = [buildEntry({ type: 'temperature', tempC: 38, startAt: YESTERDAY })];
  expect(buildReportText({ entries, preferences: US_PREFERENCES })).toContain(
    'Thu 8 Jan, 2:30 PM 100.4 °F, fever',
  );
});

test('omits entries before the period', () => {
  const entries = [buildEntry({ type: 'solids', startAt: '2026-01-02T23:59' })];
  expect(buildReportText({ entries })).toContain('Solids None logged.');
});

test('escapes every text that a user typed', () => {
  const text = '</title><img src="x"> &';
  const report = buildReport({
    child: buildChild({ name: text }),
    entries: [
      buildEntry({ type: 'solids', food: text, note: text, startAt: YESTERDAY }),
      buildEntry({ type: 'temperature', note: text, startAt: YESTERDAY }),
    ],
  });
  expect(report).not.toContain('<img');
  expect(report.match(/&lt;\/title&gt;&lt;img src=&quot;x&quot;&gt; &amp;/g)).toHaveLength(5);
});

test('prints no placeholder for a missing field', () => {
  const entries = [
    buildEntry({ type: 'bottle', amountMl: null, startAt: YESTERDAY }),
    buildEntry({ type: 'solids', food: null, note: null, startAt: YESTERDAY }),
  ];
  expect(buildReport({ entries })).not.toMatch(/null|undefined|NaN/);
});
