import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { isSending } from '../../domain/chat/messages.js';
import { formatRelativeDate } from '../../domain/format.js';
import { useNow } from '../../hooks/useNow.js';
import { DailyLimitCard } from './DailyLimitCard.js';
import { Greeting } from './Greeting.js';
import { QuestionBubble } from './QuestionBubble.js';
import { ReplyBubble } from './ReplyBubble.js';
import { TypingIndicator } from './TypingIndicator.js';
import { useScrollAnchor } from './useScrollAnchor.js';

const PAGE_SIZE = 20;

function DateLabel({ instant }) {
  return (
    <Text variant="footnote" color="onSurfaceVariant" align="center">
      {formatRelativeDate(new Date(instant), useNow())}
    </Text>
  );
}

export function MessageList({ messages, connection, onRetry }) {
  const [firstIndex, setFirstIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const shownMessages = messages.slice(firstIndex);
  const lastMessage = messages.at(-1);
  const { scrollViewProps, measureLastMessage, anchorToFirstMessage } =
    useScrollAnchor(lastMessage);

  function showEarlierMessages() {
    anchorToFirstMessage();
    setFirstIndex(Math.max(0, firstIndex - PAGE_SIZE));
  }

  return (
    <ScrollView
      {...scrollViewProps}
      role="log"
      aria-label="Conversation"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {firstIndex > 0 ? (
        <Button
          label="Show earlier messages"
          variant="surface"
          isCompact
          onPress={showEarlierMessages}
          style={styles.earlierButton}
        />
      ) : (
        <Greeting hasMessages={messages.length > 0} />
      )}
      {shownMessages.map((message, index) => (
        <View
          key={message.id}
          style={styles.message}
          onLayout={message === lastMessage ? measureLastMessage : undefined}
        >
          {!isSameDay(message.at, shownMessages[index - 1]?.at) && (
            <DateLabel instant={message.at} />
          )}
          {message.role === 'user' ? (
            <QuestionBubble
              question={message}
              canRetry={connection === 'ready' || connection === 'unreachable'}
              onRetry={() => onRetry(message)}
            />
          ) : (
            <ReplyBubble reply={message} canReport={connection === 'ready'} />
          )}
          {message === lastMessage && message.failure === 'dailyLimit' && (
            <DailyLimitCard refusedAt={message.at} />
          )}
        </View>
      ))}
      {messages.some(isSending) && <TypingIndicator />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  earlierButton: { alignSelf: 'center', marginVertical: SPACING.sm },
  message: { gap: SPACING.sm, paddingVertical: SPACING.md / 2 },
});
