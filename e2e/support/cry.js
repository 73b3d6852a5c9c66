import { synthesizeCry } from '../../dev/syntheticCry.js';
import { buildEntries } from '../../test/careLogs.js';
import { buildChild } from '../../test/records.js';
import { NOW, getControl, tapControl } from './app.js';

const SAMPLE_RATE_HZ = 8000;

/** Mia just woke, and was last fed 3.5 hours ago. */
export const createHungrySeed = () => ({
  children: [buildChild()],
  entries: buildEntries(NOW, [
    ['breast', -210, -195],
    ['sleep', -140, -5],
    ['diaper', -3],
  ]),
});

export const runMicrophoneCommand = (page, commandName, ...parameters) =>
  page.evaluate(
    ([name, values]) => window.fennletServices.microphone[name](...values),
    [commandName, parameters],
  );

/** Makes the synthetic cry the input, at ten times real speed. `overrides` replace input fields. */
export const setMicrophoneInput = (page, overrides) =>
  runMicrophoneCommand(page, 'setInput', {
    samples: synthesizeCry({ durationSec: 10, sampleRateHz: SAMPLE_RATE_HZ }),
    sampleRateHz: SAMPLE_RATE_HZ,
    speed: 10,
    ...overrides,
  });

export const tapListen = (page) => tapControl(page, /^Listen to cry/);

/** Goes from Home to Cry Result. */
export async function readSyntheticCry(page) {
  await setMicrophoneInput(page);
  await tapListen(page);
  await getControl(page, 'Did this match?', 'heading').waitFor();
}

/** Drags `row` to the left by `distance` pixels and keeps the pointer down. */
export async function dragRowLeft(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 8 });
}
