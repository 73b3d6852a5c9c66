import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { findRunningTimer, isRunningTimer } from '../domain/entryQueries.js';
import { ENTRY_TYPE_LABELS } from '../domain/log/describeEntry.js';
import { getTimerEnd } from '../domain/log/timers.js';
import { entrySchema } from '../domain/recordSchemas.js';
import { DAY_MS } from '../domain/time.js';

const RECENT_DAY_COUNT = 35;
const NO_ENTRIES = [];

export const selectRecentEntries = (childId) => (state) =>
  state.recentEntriesByChildId[childId] ?? NO_ENTRIES;

/** Holds each child's recent entries in ascending order. An action rejects when its write fails. */
export function createEntryStore({ services: { database, clock, createId, haptics }, stores }) {
  // Keeps the check for a running timer and the write of a new one together.
  const timerMutex = new Mutex();

  const showNotice = (notice) => stores.noticeStore.getState().showNotice(notice);

  function listRecentEntries(childId) {
    const from = new Date(clock.now().getTime() - RECENT_DAY_COUNT * DAY_MS);
    return database.listRecords('entries', { childId, from });
  }

  async function readRecentEntriesByChildId(childIds) {
    const entryLists = await Promise.all(childIds.map(listRecentEntries));
    return Object.fromEntries(childIds.map((childId, index) => [childId, entryLists[index]]));
  }

  /** Resolves to the saved entry, or to null when it would start a second timer of its type. */
  async function writeEntry(entry, previousEntry) {
    const validEntry = entrySchema.parse(entry);
    const wasRunning = Boolean(previousEntry) && isRunningTimer(previousEntry);
    if (wasRunning || !isRunningTimer(entry)) return database.saveRecord('entries', validEntry);

    return timerMutex.runExclusive(async () => {
      if (findRunningTimer(await listRecentEntries(entry.childId), entry.type)) {
        showNotice({ text: `${ENTRY_TYPE_LABELS[entry.type]} timer is already running` });
        return null;
      }
      return database.saveRecord('entries', validEntry);
    });
  }

  const removeEntry = (entry) => database.deleteRecords('entries', [entry]);

  function confirmChange(text, undoChange) {
    haptics.confirm();
    showNotice({ text, actionLabel: 'Undo', onAction: undoChange });
  }

  return createStore((set, get) => ({
    recentEntriesByChildId: {},

    async load() {
      const children = await database.listRecords('children');
      const childIds = children.map((child) => child.id);
      set({ recentEntriesByChildId: await readRecentEntriesByChildId(childIds) });
    },

    start: () =>
      database.subscribe(async ({ collection, childIds }) => {
        if (collection === 'children') await get().load();
        if (collection !== 'entries') return;
        const changedEntries = await readRecentEntriesByChildId(childIds);
        set({ recentEntriesByChildId: { ...get().recentEntriesByChildId, ...changedEntries } });
      }),

    /** Adds `fields` as a new entry, or replaces `previousEntry`, which Undo then restores. */
    async saveEntry(fields, previousEntry) {
      const savedAt = clock.now().toISOString();
      const entry = { id: createId(), createdAt: savedAt, updatedAt: savedAt, ...fields };
      const savedEntry = await writeEntry(entry, previousEntry);
      if (!savedEntry) return null;

      const outcome = isRunningTimer(entry) && !previousEntry ? 'timer started' : 'saved';
      confirmChange(`${ENTRY_TYPE_LABELS[entry.type]} ${outcome}`, () =>
        previousEntry ? writeEntry(previousEntry, savedEntry) : removeEntry(savedEntry),
      );
      return savedEntry;
    },

    startTimer: (fields) => get().saveEntry({ startAt: clock.now().toISOString(), ...fields }),

    stopTimer(timer) {
      const endAt = getTimerEnd(timer.startAt, clock.now()).toISOString();
      return get().saveEntry({ ...timer, endAt }, timer);
    },

    async deleteEntry(entry) {
      await removeEntry(entry);
      confirmChange(`${ENTRY_TYPE_LABELS[entry.type]} deleted`, () => writeEntry(entry));
    },
  }));
}
