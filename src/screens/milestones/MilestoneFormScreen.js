import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DateTimeField } from '../../components/DateTimeField.js';
import { FieldError } from '../../components/FieldError.js';
import { HeaderTitles } from '../../components/HeaderTitles.js';
import { PhotoField } from '../../components/PhotoField.js';
import { SaveErrorBanner } from '../../components/SaveErrorBanner.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { TextField } from '../../components/TextField.js';
import { findPreset } from '../../constants/milestonePresets.js';
import { getEarliestBirthDate } from '../../domain/childForm.js';
import { validateMilestone } from '../../domain/milestones/milestoneForm.js';
import { MAX_MILESTONE_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/recordSchemas.js';
import { parseCalendarDate, toCalendarDate } from '../../domain/time.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePhotoRelease } from '../../hooks/usePhotoRelease.js';
import { useServices } from '../../hooks/useServices.js';
import { PresetPicker } from './PresetPicker.js';
import { useTimeline } from './useTimeline.js';

const hasError = (errors) => Object.values(errors).some(Boolean);

function createMilestone({ id, childId, presetKind, now }) {
  const { kind, title } = findPreset(presetKind);
  return { id, childId, kind, title, date: toCalendarDate(now), isBirth: false };
}

/** Edits the `milestone` parameter. Without it, adds a milestone of the optional `kind`. */
export function MilestoneFormScreen({ route }) {
  const { childId, milestone: editedMilestone, kind: presetKind } = route.params;
  const { clock, createId, haptics } = useServices();
  const now = clock.now();
  const { child, timeline } = useTimeline(childId);
  const saveMilestone = useAppStore('milestoneStore', (state) => state.saveMilestone);
  const [initialMilestone] = useState(
    () => editedMilestone ?? createMilestone({ id: createId(), childId, presetKind, now }),
  );
  const [changes, setChanges] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { discardDialog, closeScreen } = useDiscardGuard(Object.keys(changes).length > 0);
  usePhotoRelease(changes.localPhotoPath);

  const milestone = { ...initialMilestone, ...changes };
  const addChanges = (patch) => setChanges((previous) => ({ ...previous, ...patch }));
  const getErrors = () => validateMilestone({ milestone, child, milestones: timeline, now });

  const saving = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (hasError(getErrors())) return;
    await saveMilestone(initialMilestone, changes);
    haptics.confirm();
    closeScreen();
  });

  const screenTitle = editedMilestone ? 'Edit milestone' : 'New milestone';
  const header = (
    <ScreenHeader center={<HeaderTitles title={screenTitle} subtitle={child.name} />} />
  );

  const errors = hasSubmitted ? getErrors() : {};
  const footer = (
    <>
      <FieldError message={hasError(errors) && 'Not saved yet. Check the marked field.'} />
      <SaveErrorBanner error={saving.error} />
      <Button label="Save" isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card>
        {!milestone.isBirth && (
          <PresetPicker kind={milestone.kind} title={milestone.title} onChange={addChanges} />
        )}
        <TextField
          label="Title"
          value={milestone.title}
          placeholder="What happened?"
          characterLimit={MAX_TITLE_LENGTH}
          returnKeyType="done"
          error={errors.title?.message}
          onChangeText={(title) => addChanges({ title })}
        />
        <DateTimeField
          label={milestone.isBirth ? 'Birth date' : 'Date'}
          mode="date"
          value={parseCalendarDate(milestone.date)}
          minimumDate={
            milestone.isBirth ? getEarliestBirthDate(now) : parseCalendarDate(child.birthDate)
          }
          maximumDate={now}
          error={errors.date?.message}
          onChange={(date) => addChanges({ date: toCalendarDate(date) })}
        />
        <PhotoField localPhotoPath={milestone.localPhotoPath} onChange={addChanges} />
        <TextField
          label="Note"
          value={milestone.note ?? ''}
          placeholder="Something you want to remember"
          multiline
          characterLimit={MAX_MILESTONE_NOTE_LENGTH}
          error={errors.note?.message}
          onChangeText={(note) => addChanges({ note })}
        />
      </Card>
      {discardDialog}
    </Screen>
  );
}
