import { createFakeSoundPlayer } from '../../../dev/fakeSoundPlayer.js';
import { startSoundStore } from '../../../test/soundStore.js';
import { MINUTE_MS } from '../../domain/time.js';

let soundPlayer;
let context;
let actions;

/** Plays until the sound ends, for at most 120 minutes, and returns the elapsed minutes. */
function countRemainingMinutes() {
  let minuteCount = 0;
  while (soundPlayer.state.isPlaying && minuteCount < 120) {
    context.advanceClock(MINUTE_MS);
    soundPlayer.emitStatus();
    minuteCount += 1;
  }
  return minuteCount;
}

function simulateCall(durationMinutes) {
  soundPlayer.emitStatus({ isPlaying: false });
  context.advanceClock(durationMinutes * MINUTE_MS);
  soundPlayer.emitStatus({ isPlaying: true });
}

async function simulateListening(durationMinutes) {
  await actions.pauseForListening();
  soundPlayer.state.hasPlaybackAudioMode = false;
  context.advanceClock(durationMinutes * MINUTE_MS);
  await actions.resumeAfterListening();
}

// Each test starts 10 minutes into a 30 minute timer.
beforeEach(async () => {
  soundPlayer = createFakeSoundPlayer();
  context = await startSoundStore({ soundPlayer });
  actions = context.actions;
  await actions.setTimerMinutes(30);
  await actions.playTrack('rain');
  context.advanceClock(10 * MINUTE_MS);
});

test('keeps the deadline when the track changes', async () => {
  await actions.playTrack('womb');

  expect(countRemainingMinutes()).toBe(20);
});

test('counts a new timerMinutes from the time of the change', async () => {
  await actions.setTimerMinutes(15);

  expect(countRemainingMinutes()).toBe(15);
});

test('plays past the deadline once the timer is off', async () => {
  await actions.setTimerMinutes(null);

  countRemainingMinutes();

  expect(soundPlayer.state.isPlaying).toBe(true);
});

test('starts a full timer after a pause in the app', async () => {
  await actions.toggleTrack('rain');

  await actions.toggleTrack('rain');

  expect(countRemainingMinutes()).toBe(30);
});

test('returns to the chosen volume on the first play after expiry', async () => {
  countRemainingMinutes();

  await actions.playTrack('rain');
  context.advanceClock(MINUTE_MS);
  soundPlayer.emitStatus();

  expect(soundPlayer.state.volume).toBe(0.4);
});

test('starts a full timer when the lock screen plays after expiry', () => {
  countRemainingMinutes();

  soundPlayer.emitStatus({ isPlaying: true });

  expect(countRemainingMinutes()).toBe(30);
});

test('keeps the deadline through a call', () => {
  simulateCall(5);

  expect(countRemainingMinutes()).toBe(15);
});

test('expires when a call outlasts the deadline', () => {
  simulateCall(25);

  expect(context.store.getState().status).toBe('expired');
});

test('starts a full timer when the app plays after the deadline passed while paused', async () => {
  soundPlayer.emitStatus({ isPlaying: false });
  context.advanceClock(25 * MINUTE_MS);

  await actions.playTrack('rain');

  expect(countRemainingMinutes()).toBe(30);
});

describe('listening', () => {
  test('pauses the player', async () => {
    await actions.pauseForListening();

    expect(soundPlayer.state.isPlaying).toBe(false);
  });

  test('resumes in the playback audio mode', async () => {
    await simulateListening(1);

    expect(soundPlayer.state).toMatchObject({ isPlaying: true, hasPlaybackAudioMode: true });
  });

  test('keeps the deadline', async () => {
    await simulateListening(1);

    expect(countRemainingMinutes()).toBe(19);
  });

  test('does not resume past the deadline', async () => {
    await simulateListening(20);

    expect(soundPlayer.state.isPlaying).toBe(false);
  });

  test('restores only the audio mode of a sound that was already paused', async () => {
    await actions.toggleTrack('rain');

    await simulateListening(1);

    expect(soundPlayer.state).toMatchObject({ isPlaying: false, hasPlaybackAudioMode: true });
  });
});
