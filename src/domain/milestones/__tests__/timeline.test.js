import { buildMilestone } from '../../../../test/milestones.js';
import { buildChild } from '../../../../test/records.js';
import { FORM_PRESETS, SUGGESTED_PRESETS } from '../../../constants/milestonePresets.js';
import { createBirthMilestone } from '../../birthMilestone.js';
import { buildTimeline, formatDateAndAge, suggestPresets } from '../timeline.js';

const child = buildChild({ birthDate: '2025-11-07' });
const birthMilestone = createBirthMilestone(child);
const listTitles = (items) => items.map(({ title }) => title);

describe('buildTimeline', () => {
  test('orders milestones newest first', () => {
    const milestones = [
      buildMilestone({ title: 'First bath', date: '2025-11-12' }),
      birthMilestone,
      buildMilestone({ title: 'First smile', date: '2025-12-21' }),
    ];

    expect(listTitles(buildTimeline(child, milestones))).toEqual([
      'First smile',
      'First bath',
      'Born',
    ]);
  });

  test.each(['2025-11-07', '2025-11-01'])('lists "Born" after a milestone dated %s', (date) => {
    const timeline = buildTimeline(child, [birthMilestone, buildMilestone({ date })]);

    expect(timeline.at(-1).title).toBe('Born');
  });

  test('orders the milestones of one date independently of the input order', () => {
    const [first, second] = [buildMilestone(), buildMilestone()];

    expect(buildTimeline(child, [first, second])).toEqual(buildTimeline(child, [second, first]));
  });

  test('supplies "Born" when its record is missing', () => {
    expect(buildTimeline(child, [])).toEqual([birthMilestone]);
  });

  test('dates "Born" on the birthDate of the child', () => {
    const [{ date }] = buildTimeline(child, [{ ...birthMilestone, date: '2025-11-01' }]);

    expect(date).toBe('2025-11-07');
  });
});

describe('formatDateAndAge', () => {
  test.each([
    ['2025-11-07', '7 November 2025'],
    ['2025-11-08', '8 November 2025 · 1 day old'],
    ['2025-12-21', '21 December 2025 · 6 weeks old'],
    ['2026-06-07', '7 June 2026 · 7 months old'],
  ])('formats %s', (date, expectedText) => {
    expect(formatDateAndAge({ date }, child)).toBe(expectedText);
  });

  test('keeps the calendar date in a time zone west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(formatDateAndAge({ date: '2025-12-21' }, child)).toBe('21 December 2025 · 6 weeks old');
  });
});

describe('suggestPresets', () => {
  const suggestTitles = (date, milestones = []) =>
    listTitles(
      suggestPresets({
        presets: SUGGESTED_PRESETS,
        child,
        milestones,
        now: new Date(`${date}T12:00`),
      }),
    );

  test.each([
    ['2025-11-10', ['First night at home', 'First bath', 'First walk outside']],
    ['2026-05-10', ['First tooth', 'Sits', 'First taste of food']],
  ])('suits the age on %s', (date, expectedTitles) => {
    expect(suggestTitles(date)).toEqual(expectedTitles);
  });

  test.each([
    ['kind', { kind: 'firstBath', title: 'Splash' }],
    ['title', { kind: 'custom', title: 'first bath' }],
  ])('omits a preset whose %s is recorded', (fieldName, fields) => {
    expect(suggestTitles('2025-11-10', [buildMilestone(fields)])).not.toContain('First bath');
  });

  test('suggests no developmental step to a 2-year-old whose other presets are recorded', () => {
    const milestones = SUGGESTED_PRESETS.filter((preset) => !FORM_PRESETS.includes(preset));

    expect(suggestTitles('2027-11-07', milestones)).toEqual([]);
  });
});
