import { runInSlices } from '../runInSlices.js';

test('lets a timer run before a long computation ends', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  function* computeUntilTimerRuns() {
    const deadlineMs = Date.now() + 5000;
    while (!hasTimerRun && Date.now() < deadlineMs) yield 0;
    return hasTimerRun;
  }

  expect(await runInSlices(computeUntilTimerRuns())).toBe(true);
});
