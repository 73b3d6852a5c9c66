import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { getContextOptions } from '../../domain/cry/contextQuestions.js';
import { hasFeedback } from '../../domain/cry/feedback.js';
import { getWakeWindow } from '../../domain/wakeWindow.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';

const QUESTIONS = { minsSinceFeed: 'How long since the last feed?', minsAwake: 'How long awake?' };

/** Asks for what the log lacks, while `read` can still be rescored. */
export function ContextCard({ child, read }) {
  const rescoring = useAppStore('cryStore', (state) => state.rescoring);
  const answerContextQuestion = useAppStore('cryStore', (state) => state.answerContextQuestion);
  const showFailure = useFailureNotice();

  const canRescore = rescoring?.readId === read.id && !hasFeedback(read);
  if (!canRescore || rescoring.missingFields.length === 0) return null;
  const optionsByField = getContextOptions(getWakeWindow(child.birthDate, new Date(read.at)));

  return (
    <Card title="Help Fen guess better" style={styles.card}>
      {rescoring.missingFields.map((field) => (
        <View key={field} style={styles.question}>
          <Text variant="caption" color="onSurfaceVariant">
            {QUESTIONS[field]}
          </Text>
          <ChoiceButtons
            label={QUESTIONS[field]}
            options={optionsByField[field].map(({ minutes, label }) => ({ value: minutes, label }))}
            value={rescoring.scoringInput.contextAnswers[field]}
            onChange={(minutes) =>
              answerContextQuestion(read, { [field]: minutes }).catch(showFailure)
            }
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  question: { gap: SPACING.xs },
});
