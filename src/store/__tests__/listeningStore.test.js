import { synthesizeCry } from '../../../dev/syntheticCry.js';
import { buildChild } from '../../../test/records.js';
import { startTestApp } from '../../../test/startTestApp.js';

const SAMPLE_RATE_HZ = 8000;
const CRY_SAMPLES = synthesizeCry({ durationSec: 10, sampleRateHz: SAMPLE_RATE_HZ });
const child = buildChild();

/** Starts the app with the synthetic cry, or with `input`, at the microphone. */
async function startApp({ input, settings } = {}) {
  const app = await startTestApp({ seed: { children: [child], settings } });
  app.services.microphone.setInput({
    samples: CRY_SAMPLES,
    sampleRateHz: SAMPLE_RATE_HZ,
    ...input,
  });
  return app;
}

/** Listens to the end, and calls `onFirstSecond(abortController)` one second in. */
async function listenToEnd({ stores }, onFirstSecond = () => {}) {
  const abortController = new AbortController();
  const outcome = stores.listeningStore
    .getState()
    .listenForCry({ child, signal: abortController.signal, onStart() {} });
  await jest.advanceTimersByTimeAsync(1000);
  onFirstSecond(abortController);
  await jest.advanceTimersByTimeAsync(10_000);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a continuous cry gives a read before the 10 second limit', async () => {
  const { read } = await listenToEnd(await startApp());

  expect(read.durationSec).toBeGreaterThanOrEqual(6);
  expect(read.durationSec).toBeLessThan(9);
});

describe.each([
  ['silence', 'noCry', { input: { samples: new Float32Array(0) } }],
  ['a stream that stops', 'interrupted', { input: { stallAfterSec: 2 } }],
  ['invalid samples', 'microphoneFailed', { input: { samples: new Float32Array(800).fill(NaN) } }],
  ['cancellation', 'interrupted', { interrupt: (_, abortController) => abortController.abort() }],
  ['leaving the app', 'interrupted', { interrupt: ({ appState }) => appState.setActive(false) }],
  [
    'a busy microphone',
    'microphoneFailed',
    { prepare: ({ microphone }) => microphone.setBusy(true) },
  ],
  [
    'no permission yet',
    'undetermined',
    { prepare: ({ microphone }) => microphone.setPermission('undetermined') },
  ],
  [
    'full storage',
    'saveFailed',
    {
      prepare: ({ keyValueStorage }) =>
        jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('storage is full')),
    },
  ],
])('%s', (_, expectedStatus, { input, prepare, interrupt }) => {
  test(`ends as ${expectedStatus} with no lasting effect`, async () => {
    const app = await startApp({ input });
    prepare?.(app.services);

    const outcome = await listenToEnd(app, (controller) => interrupt?.(app.services, controller));

    expect(outcome).toEqual({ status: expectedStatus });
    expect(app.stores.settingsStore.getState().settings.freeReadsUsed).toBe(0);
    expect(await app.services.database.listRecords('reads')).toEqual([]);
    expect(app.services.microphone.state.openStreamCount).toBe(0);
  });
});

test('a sixth free read is refused', async () => {
  const app = await startApp({ settings: { freeReadsUsed: 5 } });

  expect(await listenToEnd(app)).toEqual({ status: 'limitReached' });
});

test('a playing sound is paused only while listening', async () => {
  const app = await startApp();
  const playerState = app.services.soundPlayer.state;
  await app.stores.soundStore.getState().playTrack('white-noise');
  let isPlayingWhileListening;

  await listenToEnd(app, (abortController) => {
    isPlayingWhileListening = playerState.isPlaying;
    abortController.abort();
  });

  expect([isPlayingWhileListening, playerState.isPlaying]).toEqual([false, true]);
});
