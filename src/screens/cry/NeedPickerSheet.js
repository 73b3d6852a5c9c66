import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Icon } from '../../components/Icon.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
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
  const confirmedLabel = getConfirmedLabel(read);
  const needs = isAnswered ? NEEDS : NEEDS.filter((need) => need !== read.topLabel);

  return (
    <ModalSheet
      title={TITLE}
      subtitle="Fen learns from this"
      footer={
        isAnswered && (
          <Button label="Remove my answer" variant="muted" onPress={() => onSelect(null)} />
        )
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={TITLE}>
        {needs.map((need) => (
          <Touchable
            key={need}
            role="radio"
            label={LABEL_TITLES[need]}
            isSelected={need === confirmedLabel}
            pressedScale={0.98}
            onPress={() => onSelect(need)}
            style={styles.option}
          >
            <FeatureRow
              icon={LABEL_ICONS[need]}
              accent={need}
              title={LABEL_TITLES[need]}
              subtitle={NEED_HINTS[need]}
            >
              {need === confirmedLabel ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" color="onSurfaceVariant" />
              )}
            </FeatureRow>
          </Touchable>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: SPACING.md },
});
