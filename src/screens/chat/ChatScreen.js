import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { ChatHeader } from './ChatHeader.js';
import { MedicalNotice } from './MedicalNotice.js';
import { MessageList } from './MessageList.js';
import { QuestionControls } from './QuestionControls.js';
import { useConnection } from './useConnection.js';
import { useConversation } from './useConversation.js';

function Conversation({ child }) {
  const conversation = useConversation(child.id);
  const connection = useConnection();

  return (
    <Screen
      isScrollable={conversation.hasLoadFailed}
      contentStyle={styles.content}
      header={<ChatHeader child={child} />}
      footer={
        <>
          {!conversation.hasLoadFailed && (
            <QuestionControls child={child} conversation={conversation} connection={connection} />
          )}
          <MedicalNotice />
        </>
      }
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
