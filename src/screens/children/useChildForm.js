import { useState } from 'react';
import { validateBirthDate, validateName } from '../../domain/childForm.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { usePhotoRelease } from '../../hooks/usePhotoRelease.js';
import { useServices } from '../../hooks/useServices.js';

const EMPTY_VALUES = { name: '', birthDate: null, sex: 'unspecified' };

/** The state of the child form. `child` is the record to edit, or undefined for a new child. */
export function useChildForm(child) {
  const { clock, createId, haptics } = useServices();
  const addChild = useAppStore('childStore', (state) => state.addChild);
  const updateChild = useAppStore('childStore', (state) => state.updateChild);
  const [newChildId] = useState(() => createId());
  // Only changed fields are saved, so an edit that syncs in meanwhile is kept.
  const [changes, setChanges] = useState({});
  const [validatedFields, setValidatedFields] = useState([]);

  const values = { ...EMPTY_VALUES, ...child, ...changes };
  usePhotoRelease(changes.localPhotoPath);

  const isBirthDateStored = values.birthDate === child?.birthDate;
  const allErrors = {
    name: validateName(values.name),
    birthDate: isBirthDateStored ? null : validateBirthDate(values.birthDate, clock.now()),
  };

  return {
    values,
    errors: Object.fromEntries(validatedFields.map((field) => [field, allErrors[field]])),
    hasChanges: Object.keys(changes).length > 0,
    changeValues: (patch) => setChanges((previousChanges) => ({ ...previousChanges, ...patch })),

    /** Shows the errors of `fields`, and returns true when there is none. */
    validateFields(fields) {
      setValidatedFields(fields);
      return fields.every((field) => !allErrors[field]);
    },

    async saveChild() {
      if (child) await updateChild(child.id, { ...changes, name: values.name.trim() });
      else await addChild({ ...values, id: newChildId });
      haptics.confirm();
    },
  };
}
