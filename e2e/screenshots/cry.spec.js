import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { applyFeedback } from '../../src/domain/cry/feedback.js';
import { scoreCry } from '../../src/domain/cry/scoreCry.js';
import { NEUTRAL_ANALYSIS, buildEntries, buildRead } from '../../test/careLogs.js';
import { buildChild } from '../../test/records.js';
import {
  NOW,
  createSampleSeed,
  getControl,
  getText,
  openApp,
  setWritesFailing,
  tapControl,
} from '../support/app.js';
import {
  runMicrophoneCommand,
  createHungrySeed,
  dragRowLeft,
  readSyntheticCry,
  setMicrophoneInput,
  tapListen,
} from '../support/cry.js';
import { failRecordQueries } from '../support/storage.js';
import { test } from '../support/test.js';

const LONG_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';

function createHistorySeed() {
  const seed = createSampleSeed();
  const reads = [1440, 1320, 1075, 610, 330, 150, 5].map((minutesAgo, index) => {
    const now = subMinutes(NOW, minutesAgo);
    const input = { child: seed.children[0], entries: seed.entries, cryReads: [], now };
    const read = buildRead({ at: now, ...scoreCry({ analysis: NEUTRAL_ANALYSIS, ...input }) });
    return applyFeedback(read, [read.topLabel, 'comfort', null, read.topLabel][index % 4]);
  });
  return { ...seed, reads };
}

test('listening', async ({ page, captureScreen }) => {
  async function captureMessage(text, name) {
    await getText(page, text).waitFor();
    await captureScreen(`cry-listen-${name}`);
  }
  await openApp(page, { seed: createHungrySeed() });
  await runMicrophoneCommand(page, 'setPermission', 'undetermined', 'denied');
  await tapListen(page);
  await captureMessage('May Fen use the microphone?', 'explanation');
  await tapControl(page, 'Continue');
  await captureMessage('The microphone is off', 'denied');
  await tapControl(page, 'Not now');

  await runMicrophoneCommand(page, 'setPermission', 'granted');
  await setMicrophoneInput(page, { stallAfterSec: 4.5 });
  await tapListen(page);
  await captureMessage('I can hear Mia', 'hearing');
  await captureMessage('Listening was interrupted', 'interrupted');

  await setMicrophoneInput(page, { samples: new Float32Array(0), speed: 4 });
  await tapControl(page, 'Try again');
  await captureMessage('I’m all ears', 'quiet');
  await captureMessage('Couldn’t hear a cry', 'no-cry');

  await setMicrophoneInput(page);
  await setWritesFailing(page, true);
  await tapControl(page, 'Try again');
  await captureMessage('Couldn’t save this read', 'save-failed');

  await runMicrophoneCommand(page, 'setBusy', true);
  await tapControl(page, 'Try again');
  await captureMessage('Couldn’t use the microphone', 'microphone-failed');
});

test('result', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createSampleSeed() });
  await readSyntheticCry(page);
  await captureScreen('cry-result');
  await tapControl(page, 'How Fen guesses');
  await captureScreen('cry-result-explanation');
  await tapControl(page, 'Got it');
  await tapControl(page, 'No');
  await captureScreen('cry-result-need-picker');
  await tapControl(page, 'Wants comfort', 'radio');
  await tapControl(page, 'Start breastfeed timer');
  await captureScreen('cry-result-answered');
});

test('first read with a long name', async ({ page, captureScreen }) => {
  await openApp(page, { seed: { children: [buildChild({ name: LONG_NAME })] } });
  await tapControl(page, 'Cry history');
  await captureScreen('cry-history-empty');
  await setMicrophoneInput(page, { speed: 2 });
  await tapListen(page);
  await getText(page, 'I can hear').waitFor();
  await captureScreen('cry-listen-long-name');
  await getText(page, 'Did this match?').waitFor();
  await captureScreen('cry-result-unsure');
  await getControl(page, /^Worried/).scrollIntoViewIfNeeded();
  await captureScreen('cry-result-checklist');
  await tapControl(page, '15 min', 'radio');
  await tapControl(page, '2 h+', 'radio');
  await getControl(page, 'Tired', 'heading').scrollIntoViewIfNeeded();
  await captureScreen('cry-result-rescored');
});

test('comfort on the last free read', async ({ page, captureScreen }) => {
  const reads = [3, 2, 1].map((daysAgo) =>
    applyFeedback(buildRead({ at: subDays(NOW, daysAgo) }), 'comfort'),
  );
  const entries = buildEntries(NOW, [
    ['sleep', -145, -40],
    ['bottle', -35],
    ['diaper', -10],
  ]);
  await openApp(page, {
    seed: { children: [buildChild()], entries, reads, settings: { freeReadsUsed: 4 } },
  });
  await readSyntheticCry(page);
  await captureScreen('cry-result-comfort');
  await tapControl(page, 'Skip');
  await tapListen(page);
  await captureScreen('paywall-read-limit');
});

test('history', async ({ page, captureScreen }) => {
  await openApp(page, { seed: createHistorySeed() });
  await tapControl(page, 'Cry history');
  await captureScreen('cry-history');
  await getControl(page, /Matched$/)
    .first()
    .click();
  await captureScreen('cry-history-detail');
  await tapControl(page, 'Change answer');
  await captureScreen('cry-history-change-answer');
  await tapControl(page, 'Discomfort', 'radio');
  await tapControl(page, 'Done');
  await dragRowLeft(page, getControl(page, /Was uncomfortable$/), 160);
  await captureScreen('cry-history-swipe');
  await page.mouse.up();
  await getControl(page, 'Undo').waitFor();
  await captureScreen('cry-history-undo');

  await tapControl(page, 'Dismiss');
  await tapControl(page, 'Back');
  await failRecordQueries(page);
  await tapControl(page, 'Cry history');
  await captureScreen('cry-history-error');
});
