import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import {
  DIAPER_KIND_LABELS,
  MILK_KIND_LABELS,
  SIDE_LABELS,
} from '../../domain/log/describeEntry.js';

const SIDE_CHOICE = { name: 'side', label: 'Side', optionLabels: SIDE_LABELS };
const CHOICES_BY_TYPE = {
  breast: SIDE_CHOICE,
  pumping: SIDE_CHOICE,
  bottle: { name: 'milkKind', label: 'Milk', optionLabels: MILK_KIND_LABELS },
  diaper: { name: 'diaperKind', label: 'Kind of diaper', optionLabels: DIAPER_KIND_LABELS },
};

export function ChoiceField({ form }) {
  const { type } = form.entry;
  const choice = CHOICES_BY_TYPE[type];
  // The save buttons of a new diaper choose its kind.
  if (!choice || (type === 'diaper' && !form.isStored)) return null;

  return (
    <ChoiceButtons
      label={choice.label}
      options={Object.entries(choice.optionLabels).map(([value, label]) => ({ value, label }))}
      value={form.values[choice.name]}
      onChange={(value) => form.changeValues({ [choice.name]: value })}
    />
  );
}
