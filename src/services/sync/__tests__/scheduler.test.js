import { createScheduler } from '../scheduler.js';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a scheduler whose task is `runTask(runIndex)`, and records each run's time in seconds. */
function startScheduler(runTask = async () => {}) {
  const runTimesSec = [];
  const scheduler = createScheduler({
    runTask: () => runTask(runTimesSec.push(Date.now() / 1000) - 1),
    shouldRepeat: () => true,
  });
  scheduler.requestRun();
  return { scheduler, runTimesSec };
}

const failTask = () => Promise.reject(new Error('task failed'));

test('doubles the retry delay up to 2 minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { runTimesSec } = startScheduler(failTask);

  await jest.advanceTimersByTimeAsync(400_000);

  expect(runTimesSec).toEqual([0, 4, 12, 28, 60, 124, 244, 364]);
});

test('returns to the poll interval after a success', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { runTimesSec } = startScheduler((runIndex) => runIndex === 0 && failTask());

  await jest.advanceTimersByTimeAsync(20_000);

  expect(runTimesSec).toEqual([0, 2, 17]);
});

test('coalesces the requests made during a run into one more run', async () => {
  const { scheduler, runTimesSec } = startScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 1000)),
  );

  scheduler.requestRun();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(5000);

  expect(runTimesSec).toEqual([0, 1]);
});

test('does not run after stop', async () => {
  const { scheduler, runTimesSec } = startScheduler();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimesSec).toEqual([0]);
});
