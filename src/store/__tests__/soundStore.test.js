import { createFakeSoundPlayer } from '../../../dev/fakeSoundPlayer.js';
import { createFakeKeyValueStorage } from '../../../dev/fakeStorage.js';
import { openDatabase } from '../../../test/openDatabase.js';
import { startSoundStore } from '../../../test/soundStore.js';
import { FADE_IN_MS } from '../../domain/soundFade.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';

let soundPlayer;
let keyValueStorage;
let context;
let actions;

const getStatus = () => context.store.getState().status;

function advancePlayback(durationMs) {
  context.advanceClock(durationMs);
  soundPlayer.emitStatus();
}

beforeEach(async () => {
  soundPlayer = createFakeSoundPlayer();
  keyValueStorage = createFakeKeyValueStorage();
  context = await startSoundStore({ soundPlayer, keyValueStorage });
  actions = context.actions;
});

describe('playback', () => {
  beforeEach(() => actions.playTrack('rain'));

  test.each([
    [0, 0],
    [FADE_IN_MS / 2, 0.2],
    [FADE_IN_MS, 0.4],
    [12 * HOUR_MS, 0.4],
  ])('after %d ms has volume %d', (elapsedMs, expectedVolume) => {
    advancePlayback(elapsedMs);

    expect(soundPlayer.state).toMatchObject({ isPlaying: true, volume: expectedVolume });
  });

  test('stays audible when the system clock is set back', () => {
    advancePlayback(-HOUR_MS);

    expect(soundPlayer.state.volume).toBe(0.4);
  });

  test('applies a volume change without a status event', async () => {
    advancePlayback(FADE_IN_MS);

    await actions.setVolume(0.7);

    expect(soundPlayer.state.volume).toBe(0.7);
  });

  test('does not notify subscribers of periodic status events', () => {
    const listener = jest.fn();
    context.store.subscribe(listener);

    advancePlayback(MINUTE_MS);

    expect(listener).not.toHaveBeenCalled();
  });

  test('cancels a start that is waiting for the audio mode', async () => {
    await Promise.all([actions.toggleTrack('womb'), actions.toggleTrack('womb')]);

    expect(soundPlayer.state.isPlaying).toBe(false);
  });

  test('rejects a resume by the system after stopPlayback', () => {
    actions.stopPlayback();

    soundPlayer.emitStatus({ isPlaying: true });

    expect(soundPlayer.state.isPlaying).toBe(false);
  });

  test('stops when the app unmounts', () => {
    context.stopStore();

    expect(soundPlayer.state).toMatchObject({ isPlaying: false, hasLockScreenControls: false });
  });

  test('reports a player error', () => {
    soundPlayer.emitStatus({ hasFailed: true });

    expect(getStatus()).toBe('failed');
    expect(context.getNoticeText()).toBe('Couldn’t play that sound. Try again.');
  });

  test('fails when the audio mode is rejected', async () => {
    jest.spyOn(soundPlayer, 'applyAudioMode').mockRejectedValue(new Error('session is busy'));

    await actions.playTrack('womb');

    expect(getStatus()).toBe('failed');
  });

  test('rejects an unknown trackId', async () => {
    await expect(actions.playTrack('thunder')).rejects.toThrow('received thunder');
  });
});

describe('preferences', () => {
  const restartStore = async () => {
    const { store } = await startSoundStore({ soundPlayer, keyValueStorage });
    return store.getState();
  };

  test('are restored at launch without starting playback', async () => {
    await actions.playTrack('rain');
    await actions.setVolume(0.25);
    await actions.setTimerMinutes(45);
    await actions.dismissSafetyNote();

    expect(await restartStore()).toMatchObject({
      trackId: 'rain',
      volume: 0.25,
      timerMinutes: 45,
      hasSeenSafetyNote: true,
      status: 'stopped',
    });
  });

  test('fall back to white noise when the stored track is not in the catalog', async () => {
    const database = await openDatabase(keyValueStorage);
    await database.writeValue('soundPreferences', { trackId: 'thunder' });

    expect((await restartStore()).trackId).toBe('white-noise');
  });

  test('do not prevent playback when their write fails', async () => {
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await actions.playTrack('rain');

    expect(soundPlayer.state.isPlaying).toBe(true);
    expect(context.getNoticeText()).toBe('Couldn’t save your sound choices for next time.');
  });
});
