import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Chip } from '../../components/Chip.js';
import { SPACING } from '../../constants/theme.js';
import { isSending } from '../../domain/chat/messages.js';
import { listStarterQuestions } from '../../domain/chat/starterQuestions.js';
import { classifyReply } from '../../domain/chatSafety.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useServices } from '../../hooks/useServices.js';

const RECENT_MESSAGE_COUNT = 4;

export function StarterChips({ child, messages, onSend }) {
  const { clock } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortScreen = useIsShortScreen();
  const recentTexts = messages.slice(-RECENT_MESSAGE_COUNT).map((message) => message.text);
  const isViewportShort = isKeyboardVisible || (isShortScreen && messages.length > 0);
  const isEmergency = classifyReply(recentTexts.at(-1)) === 'emergency';
  const isLimitReached = messages.at(-1)?.failure === 'dailyLimit';
  if (isViewportShort || isEmergency || isLimitReached) return null;

  const questions = listStarterQuestions(child, clock.now()).filter(
    (question) => !recentTexts.includes(question),
  );
  const isWaitingForReply = messages.some(isSending);

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Suggested questions"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {questions.map((question) => (
        <Chip
          key={question}
          role="button"
          label={question}
          variant="surface"
          accent="primary"
          isDisabled={isWaitingForReply}
          onPress={() => onSend(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
