import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatcher } from '../batcher.js';

async function joinItems(items) {
  if (items.includes('invalid')) throw new Error('batch failed');
  return items.join();
}

test('combines the items that arrive during a batch into the next', async () => {
  const enqueueItem = createBatcher({ runBatch: joinItems });

  const results = await Promise.all(['a', 'b', 'c'].map(enqueueItem));

  assert.deepEqual(results, ['a', 'b,c', 'b,c']);
});

test('never combines items with different keys', async () => {
  const enqueueItem = createBatcher({ runBatch: joinItems, getKey: (item) => item[0] });

  const results = await Promise.all(['a1', 'a2', 'b1'].map(enqueueItem));

  assert.deepEqual(results, ['a1', 'a2', 'b1']);
});

test('rejects only the items of a failed batch', async () => {
  const enqueueItem = createBatcher({ runBatch: joinItems });

  const results = await Promise.allSettled(['invalid', 'a'].map(enqueueItem));

  assert.deepEqual(
    results.map(({ status }) => status),
    ['rejected', 'fulfilled'],
  );
});
