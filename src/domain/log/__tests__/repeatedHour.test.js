import { resolveRepeatedHour } from '../repeatedHour.js';

// In America/Chicago, 01:00 to 02:00 on 1 November is 06:00Z to 07:00Z, then 07:00Z to 08:00Z.
beforeEach(() => setTimeZone('America/Chicago'));

const createInstant = (time) => new Date(`2026-11-01T${time}`);

test.each([
  ['backdates within the second occurrence', '01:10', '07:20Z', '07:20Z', '07:10Z'],
  ['avoids an occurrence in the future', '01:45', '07:20Z', '07:20Z', '06:45Z'],
  ['keeps an edit in the first occurrence', '01:25', '06:20Z', '15:00Z', '06:25Z'],
  ['keeps an edit in the second occurrence', '01:25', '07:20Z', '15:00Z', '07:25Z'],
  ['leaves an earlier unambiguous time', '00:30', '07:20Z', '15:00Z', '05:30Z'],
  ['leaves a later unambiguous time', '02:30', '07:20Z', '15:00Z', '08:30Z'],
])('%s', (_title, picked, previous, now, expected) => {
  const resolvedAt = resolveRepeatedHour({
    pickedAt: createInstant(picked),
    previousAt: createInstant(previous),
    now: createInstant(now),
  });

  expect(resolvedAt).toEqual(createInstant(expected));
});
