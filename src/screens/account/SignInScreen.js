import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { emailSchema } from '../../domain/accountSchemas.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeAccountError } from './describeAccountError.js';
import { Introduction } from './Introduction.js';
import { OfflineBanner } from './OfflineBanner.js';

const FIRST_INTRODUCTION = {
  pose: 'happy',
  title: 'Sign in',
  message: 'Back up your log, share it with another caregiver and ask Fen your questions.',
};
const EXPIRED_INTRODUCTION = {
  pose: 'unsure',
  title: 'Please sign in again',
  message: 'Your session ended. Everything you logged is safe on this phone.',
};

export function SignInScreen({ navigation }) {
  const expiredEmail = useAppStore('accountStore', (state) => state.expiredEmail);
  const requestCode = useAppStore('accountStore', (state) => state.requestCode);
  const [typedEmail, setTypedEmail] = useState(expiredEmail ?? '');
  const [submittedEmail, setSubmittedEmail] = useState(null);
  const email = emailSchema.safeParse(typedEmail).data;

  const submission = useAsyncAction(async () => {
    setSubmittedEmail(typedEmail);
    if (!email) return;
    await requestCode(email);
    navigation.navigate('SignInCode', { email });
  });
  const errorMessage = email
    ? describeAccountError(submission.error)
    : 'Enter a complete email address.';

  return (
    <Screen
      header={
        <ScreenHeader isModal>
          <Button
            label="Privacy"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Privacy')}
          />
        </ScreenHeader>
      }
      footer={
        <Button label="Email me a code" isLoading={submission.isRunning} onPress={submission.run} />
      }
    >
      <Introduction {...(expiredEmail ? EXPIRED_INTRODUCTION : FIRST_INTRODUCTION)} />
      <Card>
        <TextField
          label="Email"
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          value={typedEmail}
          error={submittedEmail === typedEmail ? errorMessage : null}
          onChangeText={setTypedEmail}
          onSubmitEditing={submission.run}
        />
        <Text variant="caption" color="onSurfaceVariant">
          {expiredEmail
            ? 'We’ll email you a 6-digit code.'
            : 'No password needed. If you’re new, this creates your account.'}
        </Text>
      </Card>
      <OfflineBanner message="Signing in needs a connection. Logging works without one." />
    </Screen>
  );
}
