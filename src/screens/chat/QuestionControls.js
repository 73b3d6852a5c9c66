import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { FREE_DAILY_MESSAGE_LIMIT } from '../../domain/chat/limits.js';
import { Composer } from './Composer.js';
import { StarterChips } from './StarterChips.js';

const OFFLINE_TITLES = { offline: 'You’re offline', unreachable: 'Can’t reach Fen' };

export function QuestionControls({ child, conversation: { messages, sendQuestion }, connection }) {
  const navigation = useNavigation();

  if (connection === 'signedOut') {
    return (
      <>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {FREE_DAILY_MESSAGE_LIMIT} questions a day are free with an account.
        </Text>
        <Button
          label="Sign in to ask"
          onPress={() => navigation.navigate('Account', { screen: 'SignIn' })}
        />
      </>
    );
  }

  const canAsk = connection === 'ready' && messages !== undefined;
  return (
    <>
      {canAsk && <StarterChips child={child} messages={messages} onSend={sendQuestion} />}
      {connection !== 'ready' && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={OFFLINE_TITLES[connection]}
          message="Cry reads and the log still work."
        />
      )}
      <Composer child={child} isDisabled={!canAsk} onSend={sendQuestion} />
    </>
  );
}
