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
  // The distance from the end of the content to the line that must be in view. It is the height
  // of the last message, so a reply that is taller than the viewport shows from its first line.
  const [anchorDistance, setAnchorDistance] = useState(0);
  const shownMessages = messages.slice(firstIndex);
  const lastMessage = messages.at(-1);

  useEffect(() => {
    const offsetY =
      anchorDistance > 0 ? contentHeight - Math.max(viewportHeight, anchorDistance) : 0;
    scrollViewRef.current.scrollTo({ y: offsetY, animated: false });
  }, [anchorDistance, contentHeight, viewportHeight]);

  function showEarlierMessages() {
    setAnchorDistance(contentHeight + viewportHeight / 2);
    setFirstIndex(Math.max(0, firstIndex - PAGE_SIZE));
  }

  const anchorToMessage = ({ nativeEvent }) => setAnchorDistance(nativeEvent.layout.height);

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
        <Greeting hasMessages={messages.length > 0} />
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
