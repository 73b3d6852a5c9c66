const POLL_INTERVAL_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Capped exponential backoff. The jitter spreads the phones' retries after an outage. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `runTask` on request, one run at a time, and repeats it while `shouldRepeat()` holds. */
export function createScheduler({ runTask, shouldRepeat }) {
  let timeoutId;
  let failureCount = 0;
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;

  async function requestRun() {
    clearTimeout(timeoutId);
    isRunRequested = true;
    if (isRunning) return;

    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      try {
        await runTask();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    isRunning = false;

    if (isStopped || !shouldRepeat()) return;
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount);
    timeoutId = setTimeout(() => shouldRepeat() && requestRun(), delayMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(timeoutId);
  }

  return { requestRun, stop };
}
