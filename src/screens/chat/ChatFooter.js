import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { FREE_DAILY_MESSAGE_LIMIT } from '../../domain/chat/limits.js';
import { Composer } from './Composer.js';
import { StarterChips } from './StarterChips.js';

const MEDICAL_NOTICE = 'Not medical advice; call a doctor for fever, breathing trouble or worry.';
const OFFLINE_TITLES = { offline: 'You’re offline', unreachable: 'Can’t reach Fen' };

export function ChatFooter({ child, conversation: { messages, sendQuestion }, connection }) {
  const navigation = useNavigation();
  const canAsk = connection === 'ready' && messages !== undefined;

  return (
    <>
      {canAsk && <StarterChips child={child} messages={messages} onSend={sendQuestion} />}
      {connection in OFFLINE_TITLES && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={OFFLINE_TITLES[connection]}
          message="Cry reads and the log still work."
        />
      )}
      {connection === 'signedOut' ? (
        <>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {FREE_DAILY_MESSAGE_LIMIT} questions a day are free with an account.
          </Text>
          <Button
            label="Sign in to ask"
            onPress={() => navigation.navigate('Account', { screen: 'SignIn' })}
          />
        </>
      ) : (
        <Composer child={child} isDisabled={!canAsk} onSend={sendQuestion} />
      )}
      <Touchable
        role="link"
        label={MEDICAL_NOTICE}
        accessibilityHint="Opens When to call a doctor"
        pressedScale={0.98}
        onPress={() => navigation.navigate('Doctor')}
        style={styles.notice}
      >
        <Text
          variant="footnote"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          Not medical advice;{' '}
          <Text variant="footnote" maxFontSizeMultiplier={1.3} style={styles.linkText}>
            call a doctor
          </Text>{' '}
          for fever, breathing trouble or worry.
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // The 44-point target absorbs the footer's gap and most of its bottom padding.
  notice: {
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  linkText: { textDecorationLine: 'underline' },
});
