import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { RadioRow } from '../../components/RadioRow.js';
import { getConfirmedLabel, hasFeedback } from '../../domain/cry/feedback.js';
import { NEEDS } from '../../domain/recordSchemas.js';
import { LABEL_ICONS, LABEL_TITLES } from './cryLabels.js';

const TITLE = 'What was it?';
const NEED_HINTS = {
  hungry: 'A feed helped',
  tired: 'Sleep helped',
  discomfort: 'A diaper, gas, too warm or cold',
  comfort: 'Being held helped',
};

/** Calls `onSelect` with a need, or with null to remove the answer. */
export function NeedPickerSheet({ read, onSelect, onClose }) {
  const isAnswered = hasFeedback(read);
  const needs = isAnswered ? NEEDS : NEEDS.filter((need) => need !== read.topLabel);

  const footer = isAnswered ? (
    <Button label="Remove my answer" variant="muted" onPress={() => onSelect(null)} />
  ) : (
    <Button label="I don’t know yet" variant="muted" onPress={onClose} />
  );

  return (
    <ModalSheet title={TITLE} subtitle="Fen learns from this" footer={footer} onClose={onClose}>
      <View role="radiogroup" aria-label={TITLE}>
        {needs.map((need) => (
          <RadioRow
            key={need}
            icon={LABEL_ICONS[need]}
            accent={need}
            title={LABEL_TITLES[need]}
            subtitle={NEED_HINTS[need]}
            isSelected={need === getConfirmedLabel(read)}
            onPress={() => onSelect(need)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
