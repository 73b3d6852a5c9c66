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

/** Holds each child's recent entries in ascending order. A write that fails rejects. */
export function createEntryStore({ services, stores }) {
  const { database, clock } = services;
  // Serializes reads and writes, so a slow read cannot replace the result of a later one.
  const mutex = new Mutex();

  const showNotice = (notice) => stores.noticeStore.getState().showNotice(notice);

  function listRecentEntries(childId) {
    const from = new Date(clock.now().getTime() - RECENT_DAY_COUNT * DAY_MS);
    return database.listRecords('entries', { childId, from });
  }

  async function readRecentEntriesByChildId(childIds) {
    const entryLists = await Promise.all(childIds.map(listRecentEntries));
    return Object.fromEntries(childIds.map((childId, index) => [childId, entryLists[index]]));
  }

  /** Resolves once the write, and the refresh that it triggers, are complete. */
  async function runWrite(write) {
    const result = await mutex.runExclusive(write);
    await mutex.waitForUnlock();
    return result;
  }

  /** Resolves to the saved entry, or to null when it would start a second timer of its type. */
  function writeEntry(entry, previousEntry) {
    const isStartingTimer =
      isRunningTimer(entry) && !(previousEntry && isRunningTimer(previousEntry));
    return runWrite(async () => {
      if (isStartingTimer && findRunningTimer(await listRecentEntries(entry.childId), entry.type)) {
        showNotice({ text: `${ENTRY_TYPE_LABELS[entry.type]} timer is already running` });
        return null;
      }
      return database.saveRecord('entries', entrySchema.parse(entry));
    });
  }

  const removeEntry = (entry) => runWrite(() => database.deleteRecords('entries', [entry]));

  function confirmChange(text, undoChange) {
    services.haptics.confirm();
    showNotice({
      text,
      actionLabel: 'Undo',
      onAction: () =>
        undoChange().catch(() => showNotice({ text: 'Couldn’t undo that. Nothing was changed.' })),
    });
  }

  return createStore((set, get) => {
    async function refreshChildren(childIds) {
      const refreshedEntries = await readRecentEntriesByChildId(childIds);
      set({ recentEntriesByChildId: { ...get().recentEntriesByChildId, ...refreshedEntries } });
    }

    async function applyDatabaseChange({ collection, childIds }) {
      try {
        if (collection === 'children') await get().load();
        if (collection === 'entries') await mutex.runExclusive(() => refreshChildren(childIds));
      } catch {
        showNotice({ text: 'Couldn’t read the latest entries. Close Fennlet and open it again.' });
      }
    }

    return {
      recentEntriesByChildId: {},

      load: () =>
        mutex.runExclusive(async () => {
          const children = await database.listRecords('children');
          const childIds = children.map((child) => child.id);
          set({ recentEntriesByChildId: await readRecentEntriesByChildId(childIds) });
        }),

      start: () => database.subscribe(applyDatabaseChange),

      /** Adds `fields` as a new entry, or replaces `previousEntry`, which Undo then restores. */
      async saveEntry(fields, previousEntry) {
        const savedAt = clock.now().toISOString();
        const entry = {
          id: services.createId(),
          createdAt: savedAt,
          updatedAt: savedAt,
          ...fields,
        };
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
    };
  });
}
