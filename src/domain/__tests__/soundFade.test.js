import { describeTimeLeft } from '../soundFade.js';

test.each([
  ['02:00:00.001', 'Fades out in 30 min'],
  ['02:29:49', 'Fades out in 1 min'],
  ['02:29:50', 'Fading out…'],
  ['02:30:01', 'Fading out…'],
])('describes a deadline of 02:30 at %s as "%s"', (time, expectedText) => {
  const deadline = new Date('2026-01-09T02:30:00Z');

  expect(describeTimeLeft({ deadline, now: new Date(`2026-01-09T${time}Z`) })).toBe(expectedText);
});
