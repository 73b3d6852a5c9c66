const BUFFER_DURATION_MS = 100;
const SILENCE = { samples: new Float32Array(0), sampleRateHz: 16000 };

/** Emits `samples` and then silence, or nothing once `stallAfterSec` of audio has been emitted. */
function startPlayback({ samples, sampleRateHz, speed = 1, stallAfterSec = Infinity }, onBuffer) {
  const bufferLength = Math.round((sampleRateHz * BUFFER_DURATION_MS) / 1000);
  let offset = 0;
  const intervalId = setInterval(() => {
    if (offset >= stallAfterSec * sampleRateHz) return;
    const buffer = new Float32Array(bufferLength);
    buffer.set(samples.subarray(offset, offset + bufferLength));
    offset += bufferLength;
    onBuffer(buffer, sampleRateHz);
  }, BUFFER_DURATION_MS / speed);
  return () => clearInterval(intervalId);
}

/** A microphone with commands. What no command has set comes from `deviceMicrophone`, if given. */
export function createFakeMicrophone({ deviceMicrophone } = {}) {
  const state = {
    permission: deviceMicrophone ? null : 'granted',
    promptAnswer: 'granted',
    input: null,
    isBusy: false,
    openStreamCount: 0,
  };

  // Samples need no device, so they need no device permission either.
  const getFakePermission = () => state.permission ?? (state.input ? 'granted' : null);

  function startInput(onBuffer) {
    if (state.input || !deviceMicrophone) return startPlayback(state.input ?? SILENCE, onBuffer);
    return deviceMicrophone.startStream(onBuffer);
  }

  return {
    state,

    getPermission: async () => getFakePermission() ?? deviceMicrophone.getPermission(),

    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return getFakePermission() ?? deviceMicrophone.requestPermission();
    },

    async startStream(onBuffer) {
      if (state.isBusy) throw new Error('fake microphone isBusy is true');
      const stopInput = await startInput(onBuffer);
      state.openStreamCount += 1;
      return () => {
        stopInput();
        state.openStreamCount -= 1;
      };
    },

    /** `permission` is 'granted', 'denied', 'undetermined', or null for the device's. */
    setPermission(permission, promptAnswer = 'granted') {
      Object.assign(state, { permission, promptAnswer });
    },

    /** `input` is `{ samples, sampleRateHz, speed?, stallAfterSec? }`, or null for the device's. */
    setInput(input) {
      state.input = input;
    },

    /** Makes `startStream` reject, as when another app holds the microphone. */
    setBusy(isBusy) {
      state.isBusy = isBusy;
    },
  };
}
