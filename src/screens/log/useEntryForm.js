import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { describeFormError } from '../../domain/log/describeFormError.js';
import { createFormValues, getEntryToOpen } from '../../domain/log/entryForm.js';
import { parseEntryForm } from '../../domain/log/parseEntryForm.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';
import { selectRecentEntries } from '../../store/entryStore.js';

// Closing asks first when one of these changed. A choice button is one tap to set again.
const GUARDED_VALUES = ['startAt', 'endAt', 'numberText', 'food', 'note'];

/** The state and actions of the entry sheet. `storedEntry` is undefined for a new entry. */
export function useEntryForm({ childId, type, storedEntry, startAt, onWritten }) {
  const { clock } = useServices();
  const preferences = usePreferences();
  const entries = useAppStore('entryStore', selectRecentEntries(childId));
  const saveEntry = useAppStore('entryStore', (state) => state.saveEntry);
  const deleteEntry = useAppStore('entryStore', (state) => state.deleteEntry);

  const [openedEntry] = useState(
    () => storedEntry ?? getEntryToOpen({ childId, type, startAt, entries }),
  );
  // The state holds only the edits, so a change that syncs in meanwhile is shown and kept.
  const [edits, setEdits] = useState({});
  const [errorCodes, setErrorCodes] = useState(null);

  const entry = entries.find(({ id }) => id === openedEntry.id) ?? openedEntry;
  const isStored = Boolean(entry.id);
  const uneditedValues = createFormValues({ entry, entries, preferences, now: clock.now() });
  const values = { ...uneditedValues, ...edits };

  // valueOf makes two Dates comparable.
  const isChanged = (name) => values[name]?.valueOf() !== uneditedValues[name]?.valueOf();
  const { discardDialog } = useDiscardGuard(GUARDED_VALUES.some(isChanged));

  // The sheet still takes taps between a finished write and its removal from the screen.
  const isWrittenRef = useRef(false);
  const write = useAsyncAction(async (writeToStore) => {
    if (isWrittenRef.current) return;
    Keyboard.dismiss();
    if ((await writeToStore()) === null) {
      setErrorCodes({ startAt: 'timerAlreadyRunning' });
      return;
    }
    isWrittenRef.current = true;
    onWritten();
  });

  const addEdits = (changes) => setEdits((currentEdits) => ({ ...currentEdits, ...changes }));

  function validateValues(nextValues) {
    const result = parseEntryForm({ entry, values: nextValues, preferences, now: clock.now() });
    setErrorCodes(result.errorCodes ?? null);
    return result.entry;
  }

  return {
    entry,
    entries,
    values,
    preferences,
    isStored,
    isTimer: uneditedValues.isRunning,
    hasChanges: Object.keys(values).some(isChanged),
    isWriting: write.isRunning,
    writeError: write.error,
    discardDialog,

    getError(name) {
      const errorCode = errorCodes?.[name];
      return errorCode && describeFormError({ errorCode, type, preferences });
    },

    changeValues(changes) {
      addEdits(changes);
      if (errorCodes) validateValues({ ...values, ...changes });
    },

    /** Saves the values with `changes` applied, or shows the errors. */
    saveValues(changes) {
      const validEntry = validateValues({ ...values, ...changes });
      if (validEntry) write.run(() => saveEntry(validEntry, isStored ? entry : undefined));
      else addEdits(changes);
    },

    deleteEntry: () => write.run(() => deleteEntry(entry)),
  };
}
