import { subMonths } from 'date-fns/subMonths';
import { toCalendarDate } from '../../time.js';
import { getWakeWindow } from '../../wakeWindow.js';
import { getContextOptions, listMissingFields } from '../contextQuestions.js';

const NOW = new Date('2026-01-09T12:00:00Z');

test.each([
  [{ minsSinceFeed: null, minsAwake: null }, ['minsSinceFeed', 'minsAwake']],
  [{ minsSinceFeed: 600, minsAwake: 0 }, ['minsSinceFeed']],
  [{ minsSinceFeed: 120, minsAwake: 30 }, []],
])('context %j is missing %j', (contextSnapshot, expectedFields) => {
  expect(listMissingFields(contextSnapshot)).toEqual(expectedFields);
});

test.each([
  [0, ['5 min', '30 min', '1 h', '1½ h+']],
  [4, ['5 min', '1 h', '1½ h', '3 h+']],
  [14, ['5 min', '2 h', '4 h', '6½ h+']],
])('the awake options at %i months are %j', (ageMonths, expectedLabels) => {
  const wakeWindow = getWakeWindow(toCalendarDate(subMonths(NOW, ageMonths)), NOW);

  expect(getContextOptions(wakeWindow).minsAwake.map(({ label }) => label)).toEqual(expectedLabels);
});
