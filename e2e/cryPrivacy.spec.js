import { readSchema } from '../src/domain/recordSchemas.js';
import { getControl, listRecords, openApp } from './support/app.js';
import { createHungrySeed, readSyntheticCry } from './support/cry.js';
import { expect, test } from './support/test.js';

// One 100 ms buffer of the test input is 3,200 bytes.
const MAX_OUTPUT_LENGTH = 2000;

const getStorageLength = (page) => page.evaluate(() => JSON.stringify(localStorage).length);

test('no audio reaches storage, a log or the network', async ({ page }) => {
  await openApp(page, { seed: createHungrySeed() });
  await getControl(page, /^Listen to cry/).waitFor();
  const initialStorageLength = await getStorageLength(page);
  const outputs = [];
  page.on('console', (message) => outputs.push(message.text()));
  page.on('request', (request) => outputs.push(request.url()));

  await readSyntheticCry(page);

  const [{ isPending, ...read }] = await listRecords(page, 'reads');
  expect(read).toEqual(readSchema.parse(read));
  expect((await getStorageLength(page)) - initialStorageLength).toBeLessThan(MAX_OUTPUT_LENGTH);
  expect(outputs).toEqual([]);
});
