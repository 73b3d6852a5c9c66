import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import {
  DIAPER_KIND_LABELS,
  MILK_KIND_LABELS,
  SIDE_LABELS,
} from '../../domain/log/describeEntry.js';

const listOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

// One word each keeps the three sides in one row at large text sizes.
const SIDE_OPTIONS = [
  { value: 'left', label: 'Left', accessibilityLabel: SIDE_LABELS.left },
  { value: 'right', label: 'Right', accessibilityLabel: SIDE_LABELS.right },
  { value: 'both', label: 'Both', accessibilityLabel: SIDE_LABELS.both },
];
const SIDE_CHOICE = { name: 'side', label: 'Side', options: SIDE_OPTIONS };
const CHOICES_BY_TYPE = {
  breast: SIDE_CHOICE,
  pumping: SIDE_CHOICE,
  bottle: { name: 'milkKind', label: 'Milk', options: listOptions(MILK_KIND_LABELS) },
  diaper: { name: 'diaperKind', label: 'Kind of diaper', options: listOptions(DIAPER_KIND_LABELS) },
};

export function ChoiceField({ form }) {
  const { type } = form.entry;
  const choice = CHOICES_BY_TYPE[type];
  // The save buttons of a new diaper choose its kind.
  if (!choice || (type === 'diaper' && !form.isStored)) return null;

  return (
    <ChoiceButtons
      label={choice.label}
      options={choice.options}
      value={form.values[choice.name]}
      onChange={(value) => form.changeValues({ [choice.name]: value })}
    />
  );
}
