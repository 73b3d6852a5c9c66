import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { hasFeedback } from '../../domain/cry/feedback.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { describeFeedback } from './cryLabels.js';
import { NeedPickerSheet } from './NeedPickerSheet.js';

function AnswerSummary({ read }) {
  const { icon, color, text } = describeFeedback(read);
  const summary = `${text}. Thank you!`;
  useAnnouncement(summary);

  return (
    <View style={styles.summary}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="subtitle" style={styles.summaryText}>
        {summary}
      </Text>
    </View>
  );
}

export function FeedbackCard({ read, onDone }) {
  const saveFeedback = useAppStore('cryStore', (state) => state.saveFeedback);
  const showFailure = useFailureNotice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  function saveAnswer(confirmedLabel) {
    setIsPickerOpen(false);
    saveFeedback(read, confirmedLabel).catch(showFailure);
  }

  return (
    <>
      {hasFeedback(read) ? (
        <Card style={styles.card}>
          <AnswerSummary read={read} />
          <View style={styles.buttons}>
            <Button
              label="Change"
              accessibilityLabel="Change answer"
              variant="tonal"
              onPress={openPicker}
              style={styles.button}
            />
            <Button label="Done" onPress={onDone} style={styles.button} />
          </View>
        </Card>
      ) : (
        <Card title="Did this match?" style={styles.card}>
          <View style={styles.buttons}>
            <Button label="Yes" onPress={() => saveAnswer(read.topLabel)} style={styles.button} />
            <Button label="No" variant="tonal" onPress={openPicker} style={styles.button} />
            <Button label="Skip" variant="text" onPress={onDone} style={styles.button} />
          </View>
        </Card>
      )}
      {isPickerOpen && (
        <NeedPickerSheet read={read} onSelect={saveAnswer} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summaryText: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.sm },
});
