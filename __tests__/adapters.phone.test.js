import { launchAppWithFamily, setAppState } from '../test/phone/launchApp.js';
import { screen } from '@testing-library/react-native';
import { expoAudioMock } from '../test/expoAudio.js';
import { REPLY_TEXT, SESSION_TOKEN, sendRequest } from '../test/phone/apiMock.js';
import { playSound, readCry, signInFromSettings, startListening } from '../test/phone/flows.js';
import { advanceTime, emitLayout, tapControls, typeText } from '../test/phone/gestures.js';
import { expoModules } from '../test/phone/nativeModules.js';

// Longer than the lifetime of a notice and the sync interval.
const IDLE_DURATION_MS = 20_000;

const getSharedUri = () => expoModules.ExpoSharing.shareAsync.mock.lastCall[0];

beforeEach(launchAppWithFamily);

test('hides the splash screen', () => {
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalled();
});

test('reads a cry from the native stream', async () => {
  await readCry();
  expect(screen.getByRole('img', { name: /^Hungry \d+%, Tired \d+%/ })).toBeOnTheScreen();
});

test('loops a sound with lock-screen controls', async () => {
  await playSound();
  expect(expoAudioMock.players).toMatchObject([
    { paused: false, loop: true, lockScreenMetadata: { title: 'White noise' } },
  ]);
});

test('schedules a reminder', async () => {
  await tapControls('Settings', /^Logging reminders/);
  expect(expoModules.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.any(String),
    { title: 'Fennlet', body: expect.stringContaining('Mia') },
    expect.objectContaining({ type: 'date', channelId: 'reminders' }),
  );
});

test('shows a picked photo from the documents directory', async () => {
  await tapControls('Add child', 'Choose photo');
  expect(screen.getByLabelText('Chosen photo').props.source.uri).toMatch(/\/photos\/.+\.jpg$/);
});

test('shares a milestone card', async () => {
  await tapControls('Milestones', 'Share First smile');
  await emitLayout();
  await tapControls('Share this card');
  expect(getSharedUri()).toBe('file:///cache/card.jpg');
});

test('shares the report', async () => {
  await tapControls('Settings', /^Report for the doctor/, 'Share PDF');
  expect(getSharedUri()).toMatch(/Mia.*\.pdf$/);
});

test('shares the export', async () => {
  await tapControls('Settings', /^Export the log/, 'Share CSV file');
  expect(getSharedUri()).toMatch(/Mia.*\.csv$/);
});

test('starts a purchase in the store', async () => {
  await tapControls('Settings', /^Get Fennlet Pro/, /^Subscribe for 44,99 €/);
  expect(expoModules.StoreBilling.purchaseProduct).toHaveBeenCalledWith('fennlet_pro_yearly');
});

test('stores the session token in the secure store', async () => {
  await signInFromSettings();
  const [storedValue] = expoModules.ExpoSecureStore.setValueWithKeyAsync.mock.lastCall;
  expect(storedValue).toBe(SESSION_TOKEN);
});

test('shows the assistant’s reply', async () => {
  await signInFromSettings();
  await tapControls('Back', 'Ask');
  await typeText('Your question', 'How long is a usual nap?');
  await tapControls('Send');
  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});

describe('in the background', () => {
  test.each([
    ['a feed timer', () => tapControls('Log breast', /^Start on the/)],
    ['a sound with a timer', () => playSound().then(() => tapControls(/^Sound timer/, '15 min'))],
    ['a cry read', startListening],
    ['sync', signInFromSettings],
  ])('leaves no timer or animation of %s', async (description, startActivity) => {
    await startActivity();
    expect(jest.getTimerCount()).toBeGreaterThan(0);

    await setAppState('background');
    await advanceTime(IDLE_DURATION_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('sends no request', async () => {
    await signInFromSettings();
    sendRequest.mockClear();

    await setAppState('background');
    await advanceTime(IDLE_DURATION_MS);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('releases the microphone', async () => {
    await startListening();
    await setAppState('background');
    expect(expoAudioMock.streams).toMatchObject([{ isStreaming: false }]);
  });
});
