import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { ChatFooter } from './ChatFooter.js';
import { ChatHeader } from './ChatHeader.js';
import { MessageList } from './MessageList.js';
import { useConnection } from './useConnection.js';
import { useConversation } from './useConversation.js';

function Conversation({ child }) {
  const conversation = useConversation(child.id);
  const connection = useConnection();

  return (
    <Screen
      isScrollable={conversation.hasLoadFailed}
      isNoticeInline
      contentStyle={styles.content}
      header={<ChatHeader child={child} />}
      footer={<ChatFooter child={child} conversation={conversation} connection={connection} />}
    >
      {conversation.hasLoadFailed && (
        <ErrorState title="Couldn’t open this chat" onRetry={conversation.reload} />
      )}
      {conversation.messages && (
        <MessageList
          messages={conversation.messages}
          connection={connection}
          onRetry={conversation.retryQuestion}
        />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  const child = useActiveChild();
  return <Conversation key={child.id} child={child} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
});
