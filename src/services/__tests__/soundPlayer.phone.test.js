import { expoAudioMock, resetExpoAudioMock } from '../../../test/expoAudio.js';
import { startSoundStore } from '../../../test/soundStore.js';
import { SOUND_ASSETS } from '../../constants/soundAssets.js';
import { SOUND_TRACKS } from '../../constants/soundCatalog.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createSoundPlayer } from '../soundPlayer.js';

// Only the native module is mocked: expo-audio's JavaScript, the adapter and the store are real.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { expoAudioMock } = jest.requireActual('../../../test/expoAudio.js');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoAudio' ? expoAudioMock : expo.requireNativeModule(name),
  };
});

async function playBrownNoise({ timerMinutes = null } = {}) {
  const context = await startSoundStore({ soundPlayer: createSoundPlayer() });
  await context.actions.setTimerMinutes(timerMinutes);
  await context.actions.playTrack('brown-noise');
  const [nativePlayer] = expoAudioMock.players;

  /** Emits the periodic events of a playing native player, and returns its final output. */
  function runNativePlayer(durationMs) {
    const { updateInterval } = nativePlayer.options;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += updateInterval) {
      context.advanceClock(updateInterval);
      if (!nativePlayer.paused) nativePlayer.emitStatus();
    }
    return { paused: nativePlayer.paused, volume: nativePlayer.volume };
  }

  function setPausedBySystem(paused) {
    nativePlayer.paused = paused;
    nativePlayer.emitStatus();
  }

  return { ...context, nativePlayer, runNativePlayer, setPausedBySystem };
}

// Fake timers that never advance stand for the suspended timers of a locked Android phone.
beforeEach(() => {
  jest.useFakeTimers();
  resetExpoAudioMock();
});
afterEach(() => jest.useRealTimers());

test('acceptance check 9: brown noise on a locked screen fades out at a 15 min timer', async () => {
  const { runNativePlayer, nativePlayer, store } = await playBrownNoise({ timerMinutes: 15 });

  const outputBeforeFade = runNativePlayer(15 * MINUTE_MS - 10_000);
  const outputDuringFade = runNativePlayer(5000);
  const outputAtDeadline = runNativePlayer(5000);

  expect(expoAudioMock.audioMode.shouldPlayInBackground).toBe(true);
  expect(nativePlayer.lockScreenMetadata.title).toBe('Brown noise');
  expect(outputBeforeFade).toEqual({ paused: false, volume: 0.4 });
  expect(outputDuringFade).toEqual({ paused: false, volume: 0.2 });
  expect(outputAtDeadline).toEqual({ paused: true, volume: 0 });
  expect(store.getState().status).toBe('expired');
});

test('has an asset for each track of the catalog', () => {
  expect(Object.keys(SOUND_ASSETS)).toEqual(SOUND_TRACKS.map((track) => track.id));
});

test('requests exclusive playback that ignores the silent switch', async () => {
  await playBrownNoise();

  expect(expoAudioMock.audioMode).toMatchObject({
    playsInSilentMode: true,
    interruptionMode: 'doNotMixPersistent',
  });
});

test('creates a looping player that starts muted', async () => {
  const { nativePlayer } = await playBrownNoise();

  expect(nativePlayer).toMatchObject({
    loop: true,
    paused: false,
    volume: 0,
    options: { keepAudioSessionActive: true, allowsExternalPlayback: false },
  });
});

test('plays another track on the same native player', async () => {
  const { actions, nativePlayer } = await playBrownNoise();

  await actions.playTrack('rain');

  expect(expoAudioMock.players).toEqual([nativePlayer]);
  expect(nativePlayer.loadedSources).toHaveLength(2);
  expect(nativePlayer).toMatchObject({ paused: false, lockScreenMetadata: { title: 'Soft rain' } });
});

test('removes the lock-screen controls on stopPlayback', async () => {
  const { actions, nativePlayer } = await playBrownNoise();

  actions.stopPlayback();

  expect(nativePlayer).toMatchObject({ paused: true, lockScreenMetadata: null });
});

test('restores the lock-screen controls when a stopped track plays again', async () => {
  const { actions, nativePlayer } = await playBrownNoise();
  actions.stopPlayback();

  await actions.playTrack('brown-noise');

  expect(nativePlayer.lockScreenMetadata.title).toBe('Brown noise');
});

test('reports a pause by the system', async () => {
  const { setPausedBySystem, store } = await playBrownNoise();

  setPausedBySystem(true);

  expect(store.getState().status).toBe('paused');
});

test('stays silent when the system resumes after a call that outlasted the deadline', async () => {
  const context = await playBrownNoise({ timerMinutes: 15 });
  context.runNativePlayer(MINUTE_MS);
  context.setPausedBySystem(true);
  const outputAtEndOfCall = context.runNativePlayer(20 * MINUTE_MS);

  context.setPausedBySystem(false);

  expect(outputAtEndOfCall.volume).toBe(0);
  expect(context.nativePlayer).toMatchObject({ paused: true, volume: 0 });
});

test('keeps its volume through an event with playing false between loop repetitions', async () => {
  const { nativePlayer, runNativePlayer } = await playBrownNoise();
  runNativePlayer(20_000);

  nativePlayer.emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(nativePlayer.volume).toBe(0.4);
});

test('ignores an event with playing true that was queued before a pause', async () => {
  const { actions, nativePlayer, store } = await playBrownNoise();
  await actions.toggleTrack('brown-noise');

  nativePlayer.emitStatus({ playing: true });

  expect(store.getState().status).toBe('paused');
});

test('does not report a track that is still loading as paused', async () => {
  const { nativePlayer, setPausedBySystem, store } = await playBrownNoise();
  nativePlayer.isBuffering = true;

  setPausedBySystem(true);

  expect(store.getState().status).toBe('playing');
});

test('reports a refused audio focus request as paused', async () => {
  expoAudioMock.isAudioFocusAvailable = false;

  const { store } = await playBrownNoise();

  expect(store.getState().status).toBe('paused');
});

test('restores the volume after iOS recreates its player at full volume', async () => {
  const { nativePlayer, runNativePlayer } = await playBrownNoise();
  runNativePlayer(20_000);
  nativePlayer.volume = 1;

  nativePlayer.emitStatus({ mediaServicesDidReset: true });

  expect(nativePlayer.volume).toBe(0.4);
});

test('reloads the source when a failed track plays again', async () => {
  const { actions, nativePlayer } = await playBrownNoise();
  nativePlayer.emitStatus({ error: 'Source error' });

  await actions.playTrack('brown-noise');

  expect(nativePlayer.loadedSources).toHaveLength(2);
});
