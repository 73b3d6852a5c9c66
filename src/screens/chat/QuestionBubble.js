import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { Bubble } from './Bubble.js';

const FAILURE_TEXTS = {
  timeout: 'No answer came in time',
  unreachable: 'Couldn’t connect',
  signedOut: 'You were signed out',
  dailyLimit: 'Daily limit reached',
  unavailable: 'Fen couldn’t answer',
  interrupted: 'Not answered',
};

export function QuestionBubble({ question, canRetry, onRetry }) {
  return (
    <>
      <Bubble side="end" background="primary">
        <Text selectable color="onPrimary">
          {question.text}
        </Text>
      </Bubble>
      {question.status === 'failed' && (
        <View style={styles.failure}>
          <FieldError message={FAILURE_TEXTS[question.failure]} style={styles.failureText} />
          <Button
            label="Retry"
            icon="refresh"
            variant="surface"
            accent="primary"
            isCompact
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  failureText: { flexShrink: 1 },
});
