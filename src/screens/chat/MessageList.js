import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';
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

const PAGE_SIZE = 20;

function DateLabel({ instant }) {
  return (
    <Text variant="footnote" color="onSurfaceVariant" align="center">
      {formatRelativeDate(new Date(instant), useNow())}
    </Text>
  );
}

export function MessageList({ messages, connection, onRetry }) {
  const scrollViewRef = useRef(null);
  const [firstIndex, setFirstIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The distance from the end of the content to the line that must be in view.
  const [anchorDistance, setAnchorDistance] = useState(0);
  const shownMessages = messages.slice(firstIndex);
  const lastMessage = messages.at(-1);
  const hasMessages = messages.length > 0;

  useEffect(() => {
    const offsetY = hasMessages ? contentHeight - Math.max(viewportHeight, anchorDistance) : 0;
    scrollViewRef.current.scrollTo({ y: offsetY, animated: false });
  }, [anchorDistance, contentHeight, hasMessages, viewportHeight]);

  function showEarlierMessages() {
    setAnchorDistance(contentHeight + viewportHeight / 2);
    setFirstIndex(Math.max(0, firstIndex - PAGE_SIZE));
  }

  /** When the last message does not fit, a reply shows its first line and a question its Retry. */
  function anchorToMessage({ nativeEvent }) {
    setAnchorDistance(lastMessage.role === 'assistant' ? nativeEvent.layout.height : 0);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Conversation"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setContentHeight(height)}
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
        <Greeting hasMessages={hasMessages} />
      )}
      {shownMessages.map((message, index) => (
        <View
          key={message.id}
          style={styles.message}
          onLayout={message === lastMessage ? anchorToMessage : undefined}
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
