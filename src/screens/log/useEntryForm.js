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
export function useEntryForm({ childId, type, storedEntry, startAt }) {
  const { clock } = useServices();
  const preferences = usePreferences();
  const entries = useAppStore('entryStore', selectRecentEntries(childId));
  const saveEntry = useAppStore('entryStore', (state) => state.saveEntry);
  const deleteEntry = useAppStore('entryStore', (state) => state.deleteEntry);

  const [entry] = useState(
    () => storedEntry ?? getEntryToOpen({ childId, type, startAt, entries }),
  );
  const [initialValues] = useState(() =>
    createFormValues({ entry, entries, preferences, now: clock.now() }),
  );
  const [values, setValues] = useState(initialValues);
  const [errorCodes, setErrorCodes] = useState(null);
  const isStored = Boolean(entry.id);

  const isChanged = (name) => values[name] !== initialValues[name];
  const { discardDialog, closeScreen } = useDiscardGuard(GUARDED_VALUES.some(isChanged));

  // The sheet still takes taps between a finished write and its removal from the screen.
  const isWrittenRef = useRef(false);
  const write = useAsyncAction(async (writeToStore) => {
    if (isWrittenRef.current) return;
    Keyboard.dismiss();
    // Null means that another phone started the same timer; the store's notice says so.
    if ((await writeToStore()) === null) return;
    isWrittenRef.current = true;
    closeScreen();
  });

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
    isTimer: initialValues.isRunning,
    hasChanges: Object.keys(values).some(isChanged),
    isWriting: write.isRunning,
    writeError: write.error,
    discardDialog,

    getError(name) {
      const errorCode = errorCodes?.[name];
      return errorCode && describeFormError({ errorCode, type, preferences });
    },

    changeValues(changes) {
      setValues((currentValues) => ({ ...currentValues, ...changes }));
      if (errorCodes) validateValues({ ...values, ...changes });
    },

    /** Saves the values with `changes` applied, or shows the errors. */
    saveValues(changes) {
      const nextValues = { ...values, ...changes };
      const validEntry = validateValues(nextValues);
      if (validEntry) write.run(() => saveEntry(validEntry, isStored ? entry : undefined));
      else setValues(nextValues);
    },

    deleteEntry: () => write.run(() => deleteEntry(entry)),
  };
}
