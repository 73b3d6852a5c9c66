import { createCryAnalyzer } from '../../analysis/cryAnalyzer.js';

// A stream reports no interruption: during a call its buffers only stop.
const BUFFER_TIMEOUT_MS = 3000;

/**
 * Streams the microphone into an analyzer until the analyzer is complete, and resolves to its
 * analysis. Resolves to null when `signal` aborts, the app leaves the foreground or buffers stop.
 * No buffer is retained.
 */
export async function captureCry({ microphone, appState, signal, onProgress }) {
  const analyzer = createCryAnalyzer();
  let isCapturing = true;
  let timeoutId;
  let endCapture;
  const captureEnd = new Promise((resolve) => {
    endCapture = (outcome) => {
      isCapturing = false;
      resolve(outcome);
    };
  });
  const interruptCapture = () => endCapture({ analysis: null });

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(interruptCapture, BUFFER_TIMEOUT_MS);
  }

  function handleBuffer(samples, sampleRateHz) {
    if (!isCapturing) return;
    restartTimeout();
    try {
      const progress = analyzer.pushSamples(samples, sampleRateHz);
      onProgress(progress);
      if (progress.isComplete) endCapture({ analysis: analyzer.finish() });
    } catch (error) {
      endCapture({ error });
    }
  }

  signal.addEventListener('abort', interruptCapture);
  const unsubscribe = appState.subscribe((isActive) => {
    if (!isActive) interruptCapture();
  });
  let stopStream;
  try {
    if (signal.aborted) return null;
    stopStream = await microphone.startStream(handleBuffer);
    restartTimeout();
    const { analysis, error } = await captureEnd;
    if (error) throw error;
    return analysis;
  } finally {
    clearTimeout(timeoutId);
    unsubscribe();
    stopStream?.();
  }
}
