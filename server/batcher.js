/**
 * Returns `enqueueItem(item)`, which resolves to the result of the `runBatch(items)` call that
 * included it. An item runs at once, unless a batch with its key is running; then it joins the next.
 */
export function createBatcher({ runBatch, getKey = () => null }) {
  const queuesByKey = new Map();

  async function drainQueue(key) {
    const queue = queuesByKey.get(key);
    while (queue.length > 0) {
      const calls = queue.splice(0);
      try {
        const result = await runBatch(calls.map((call) => call.item));
        calls.forEach((call) => call.resolve(result));
      } catch (error) {
        calls.forEach((call) => call.reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  return function enqueueItem(item) {
    const key = getKey(item);
    return new Promise((resolve, reject) => {
      const call = { item, resolve, reject };
      if (queuesByKey.has(key)) {
        queuesByKey.get(key).push(call);
      } else {
        queuesByKey.set(key, [call]);
        drainQueue(key);
      }
    });
  };
}
