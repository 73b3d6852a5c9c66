import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { INVITATION_CODE } from '../../domain/accountSchemas.js';
import { formatCode } from '../../domain/codeInput.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { formatEmail } from './formatEmail.js';

const VALIDITY_TEXT = `It works once, within ${INVITATION_CODE.lifetimeHours} hours.`;

export function InvitationScreen({ navigation, route }) {
  const formattedCode = formatCode(route.params.code);
  const { sharing } = useServices();
  const members = useAppStore('familyStore', (state) => state.members) ?? [];
  const [initialMemberIds] = useState(() => members.map((member) => member.id));
  const newMember = members.find((member) => !initialMemberIds.includes(member.id));
  const share = useAsyncAction(() =>
    sharing.shareText(
      `Join our family’s log in Fennlet. Sign in, choose “Join a family with a code” and enter ${formattedCode}. ${VALIDITY_TEXT}`,
    ),
  );
  const header = <ScreenHeader title="Invite a caregiver" />;

  if (newMember) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          pose="comfort"
          title="They’re in!"
          message={`${formatEmail(newMember.email)} now shares your log.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Share the code" icon="share-variant-outline" onPress={share.run} />}
    >
      <Card style={styles.codeCard}>
        <Text variant="label" color="onSurfaceVariant" align="center">
          Invitation code
        </Text>
        <Text
          variant="display"
          color="primary"
          align="center"
          selectable
          maxFontSizeMultiplier={1}
          style={styles.code}
        >
          {formattedCode}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {VALIDITY_TEXT} Give it only to someone you trust: they can see, change and delete
          everything in your log.
        </Text>
        <FieldError
          message={share.error && 'Couldn’t open sharing. You can read the code out instead.'}
        />
      </Card>
      <Card title="On their phone">
        <FeatureRow
          icon="numeric-1"
          title="Sign in to Fennlet"
          subtitle="With their own email address"
        />
        <FeatureRow
          icon="numeric-2"
          accent="sleep"
          title="Tap “Join a family with a code”"
          subtitle="After signing in, or in Settings › Family"
        />
        <FeatureRow
          icon="numeric-3"
          accent="diaper"
          title="Enter this code"
          subtitle="Anything they’ve logged comes along"
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { gap: SPACING.sm, paddingVertical: SPACING.xl },
  // Eight wide letters fit a 360-point screen at this size.
  code: { fontSize: 36, letterSpacing: 1 },
});
