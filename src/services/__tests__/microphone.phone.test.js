import { AudioModule } from 'expo-audio';
import { createMicrophone } from '../microphone.js';

jest.mock('expo-audio', () => {
  const nativeModule = { AudioStream: jest.fn(), getPermissions: jest.fn() };
  return {
    AudioModule: nativeModule,
    getRecordingPermissionsAsync: nativeModule.getPermissions,
    requestRecordingPermissionsAsync: nativeModule.getPermissions,
  };
});

const { AudioStream, getPermissions } = jest.mocked(AudioModule);

function mockStream() {
  const listenersByEvent = new Map();
  const stream = {
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    release: jest.fn(),
    startFileRecordingAsync: jest.fn(),
    addListener(eventName, listener) {
      listenersByEvent.set(eventName, listener);
      return { remove: () => listenersByEvent.delete(eventName) };
    },
    emitBuffer: (buffer) => listenersByEvent.get('audioStreamBuffer')?.(buffer),
  };
  AudioStream.mockReset().mockImplementation(() => stream);
  return stream;
}

const BUFFER = { data: Float32Array.of(0.5, -0.25).buffer, sampleRate: 44100, channels: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  getPermissions.mockResolvedValue(response);

  expect(await createMicrophone().getPermission()).toBe(expectedPermission);
});

test('reports a refused prompt as denied even when Android could ask again', async () => {
  getPermissions.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createMicrophone().requestPermission()).toBe('denied');
});

test('requests mono float32 samples', async () => {
  mockStream();

  await createMicrophone().startStream(jest.fn());

  expect(AudioStream).toHaveBeenCalledWith({ sampleRate: 48000, channels: 1, encoding: 'float32' });
});

test('delivers each buffer with its own sample rate', async () => {
  const stream = mockStream();
  const onBuffer = jest.fn();
  await createMicrophone().startStream(onBuffer);

  stream.emitBuffer(BUFFER);

  expect(onBuffer).toHaveBeenCalledWith(Float32Array.of(0.5, -0.25), 44100);
});

test('delivers no buffer after stopping', async () => {
  const stream = mockStream();
  const onBuffer = jest.fn();
  const stopStream = await createMicrophone().startStream(onBuffer);

  stopStream();
  stream.emitBuffer(BUFFER);

  expect(stream.stop).toHaveBeenCalled();
  expect(onBuffer).not.toHaveBeenCalled();
});

test('records no audio to a file', async () => {
  const stream = mockStream();
  const stopStream = await createMicrophone().startStream(jest.fn());

  stream.emitBuffer(BUFFER);
  stopStream();

  expect(stream.startFileRecordingAsync).not.toHaveBeenCalled();
});

test('releases a stream that fails to start', async () => {
  const stream = mockStream();
  stream.start.mockRejectedValue(new Error('microphone is in use'));

  await expect(createMicrophone().startStream(jest.fn())).rejects.toThrow('microphone is in use');

  expect(stream.release).toHaveBeenCalled();
});

test('starts no stream within the 100 ms in which iOS deactivates the session', async () => {
  const stream = mockStream();
  const microphone = createMicrophone();
  const stopStream = await microphone.startStream(jest.fn());
  stopStream();

  microphone.startStream(jest.fn());

  await jest.advanceTimersByTimeAsync(100);
  expect(stream.start).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(100);
  expect(stream.start).toHaveBeenCalledTimes(2);
});
