import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.js';
import { IconButton } from '../../components/IconButton.js';
import { SaveErrorBanner } from '../../components/SaveErrorBanner.js';
import { Sheet } from '../../components/Sheet.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { ENTRY_TYPE_LABELS } from '../../domain/log/describeEntry.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { ChoiceField } from './ChoiceField.js';
import { FoodField } from './FoodField.js';
import { NoteField } from './NoteField.js';
import { SaveButtons } from './SaveButtons.js';
import { TemperatureField } from './TemperatureField.js';
import { TimeFields } from './TimeFields.js';
import { useEntryForm } from './useEntryForm.js';
import { VolumeField } from './VolumeField.js';

// These fields open the keyboard, so they render in the footer, which stays above it.
const TYPED_FIELDS = {
  bottle: VolumeField,
  pumping: VolumeField,
  solids: FoodField,
  temperature: TemperatureField,
};

export function EntrySheet({ child, type, entry, startAt, onWritten }) {
  const navigation = useNavigation();
  const form = useEntryForm({ childId: child.id, type, storedEntry: entry, startAt, onWritten });
  const TypedField = TYPED_FIELDS[type];
  useKeepAwake(form.isStored && form.isTimer);

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete entry"
      variant="tonal"
      accent="error"
      onPress={form.deleteEntry}
    />
  );

  return (
    <>
      <Sheet
        title={ENTRY_TYPE_LABELS[type]}
        subtitle={`for ${child.name}`}
        icon={ENTRY_ICONS[type]}
        accent={type}
        headerAction={form.isStored && deleteButton}
        onClose={navigation.goBack}
        footer={
          <>
            {TypedField && <TypedField form={form} child={child} />}
            <SaveErrorBanner error={form.writeError} />
            <SaveButtons form={form} />
          </>
        }
      >
        {form.entry.syncError && (
          <Banner
            tone="warning"
            icon="cloud-alert-outline"
            title="Only on this phone"
            message="This entry couldn’t be synced. Check it, then save it again."
          />
        )}
        {form.values.isEndRequired && (
          <Banner
            tone="warning"
            icon="timer-alert-outline"
            message="This timer was left running."
          />
        )}
        <TimeFields form={form} />
        <NoteField form={form} />
        <ChoiceField form={form} />
      </Sheet>
      {form.discardDialog}
    </>
  );
}
