import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { listMissingFields } from '../domain/cry/contextQuestions.js';
import { applyFeedback, computePersonalWeights, hasFeedback } from '../domain/cry/feedback.js';
import { countRead } from '../domain/cry/readAllowance.js';
import { scoreCry } from '../domain/cry/scoreCry.js';
import { selectRecentEntries } from './entryStore.js';

/**
 * `rescoring` is `{ readId, missingFields, scoringInput }` of the latest read until that read gets
 * feedback. A write that fails rejects.
 */
export function createCryStore({ services: { database, clock, createId, haptics }, stores }) {
  // Serializes updates, so that each one applies to the result of the previous one.
  const mutex = new Mutex();

  const listReads = (childId) => database.listRecords('reads', { childId });
  const findStoredRead = async ({ childId, id }) =>
    (await listReads(childId)).find((read) => read.id === id);

  async function savePersonalWeights(childId) {
    const valueName = `personalWeights/${childId}`;
    const weights = computePersonalWeights(await listReads(childId));
    const updatedAt = clock.now().toISOString();
    if (weights.feedbackCount === 0) await database.removeValue(valueName);
    else await database.writeValue(valueName, { childId, ...weights, updatedAt });
  }

  return createStore((set, get) => ({
    rescoring: null,

    // Synced reads also pass through here, so every phone stores the same weights.
    start: () =>
      database.subscribe(async ({ collection, childIds }) => {
        if (collection === 'reads') await Promise.all(childIds.map(savePersonalWeights));
      }),

    /** Scores `analysis`, saves the read and counts it against the free reads. */
    async createRead(child, analysis) {
      const now = clock.now();
      const entries = selectRecentEntries(child.id)(stores.entryStore.getState());
      const cryReads = await listReads(child.id);
      const scoringInput = { analysis, child, entries, cryReads, now, contextAnswers: {} };
      const read = await database.saveRecord('reads', {
        id: createId(),
        childId: child.id,
        at: now.toISOString(),
        durationSec: analysis.durationSec,
        feedback: 'none',
        ...scoreCry(scoringInput),
      });
      await stores.settingsStore.getState().updateSettings((settings) => countRead(settings, now));

      const missingFields = listMissingFields(read.contextSnapshot);
      set({ rescoring: { readId: read.id, missingFields, scoringInput } });
      haptics.confirm();
      return read;
    },

    /** Rescores `read` with `answer`, which is `{ minsSinceFeed }` or `{ minsAwake }`. */
    answerContextQuestion: (read, answer) =>
      mutex.runExclusive(async () => {
        const { rescoring } = get();
        const storedRead = await findStoredRead(read);
        if (rescoring?.readId !== read.id || !storedRead || hasFeedback(storedRead)) return;

        const contextAnswers = { ...rescoring.scoringInput.contextAnswers, ...answer };
        const scoringInput = { ...rescoring.scoringInput, contextAnswers };
        await database.saveRecord('reads', { ...storedRead, ...scoreCry(scoringInput) });
        set({ rescoring: { ...rescoring, scoringInput } });
      }),

    /** Saves what the child needed. A `confirmedLabel` of null removes an earlier answer. */
    saveFeedback: (read, confirmedLabel) =>
      mutex.runExclusive(async () => {
        const storedRead = await findStoredRead(read);
        if (!storedRead) return;
        await database.saveRecord('reads', applyFeedback(storedRead, confirmedLabel));
        if (get().rescoring?.readId === read.id) set({ rescoring: null });
        haptics.confirm();
      }),

    async deleteRead(read) {
      await database.deleteRecords('reads', [read]);
      stores.noticeStore.getState().showNotice({
        text: hasFeedback(read) ? 'Read deleted. Fen forgets your answer too.' : 'Read deleted',
        actionLabel: 'Undo',
        onAction: () => database.saveRecord('reads', read),
      });
    },
  }));
}
