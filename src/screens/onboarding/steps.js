import { FeatureRow } from '../../components/FeatureRow.js';
import { PhotoField } from '../../components/PhotoField.js';
import { BirthDateField, NameField, SexField } from '../children/ChildFields.js';

function NameStep({ form, onSubmit }) {
  return <NameField form={form} autoFocus returnKeyType="next" onSubmitEditing={onSubmit} />;
}

function DetailsStep({ form }) {
  return (
    <>
      <PhotoField
        shape="circle"
        localPhotoPath={form.values.localPhotoPath}
        onChange={form.changeValues}
      />
      <SexField form={form} />
    </>
  );
}

function PrivacyStep() {
  return (
    <>
      <FeatureRow
        icon="cellphone-lock"
        title="Analyzed on this phone"
        subtitle="No sound is saved or uploaded"
      />
      <FeatureRow
        icon="microphone-outline"
        accent="sleep"
        title="Only when you tap Listen"
        subtitle="Your phone will ask for the microphone the first time"
      />
      <FeatureRow
        icon="heart-outline"
        accent="breast"
        title="A best guess"
        subtitle="You know your baby best"
      />
    </>
  );
}

export const STEPS = [
  {
    pose: 'happy',
    getTitle: () => 'What’s your baby’s name?',
    message: 'You can add twins or siblings later.',
    fields: ['name'],
    Content: NameStep,
  },
  {
    pose: 'tired',
    getTitle: (name) => `When was ${name} born?`,
    message: 'Nap windows and tips depend on age.',
    fields: ['birthDate'],
    Content: BirthDateField,
  },
  {
    pose: 'comfort',
    getTitle: () => 'Make it yours',
    message: 'Both of these are optional.',
    fields: [],
    Content: DetailsStep,
  },
  {
    pose: 'listening',
    getTitle: () => 'Fen listens in private',
    message: 'It works offline, and with no account.',
    fields: [],
    Content: PrivacyStep,
  },
];
