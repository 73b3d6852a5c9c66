import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { ChildMatchCard, DIFFERENT_CHILD } from './ChildMatchCard.js';
import { describeAccountError } from './describeAccountError.js';
import { formatEmail } from './formatEmail.js';

export function ConfirmJoinScreen({ navigation, route }) {
  const { code, inviterEmail, childMatches } = route.params;
  const joinFamily = useAppStore('familyStore', (state) => state.joinFamily);
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  const [answersByChildId, setAnswersByChildId] = useState({});
  const isAnswered = childMatches.every(({ ownChild }) => answersByChildId[ownChild.id]);

  /** Twins cannot both be the same child of the family, so the other twin's answer is cleared. */
  function selectAnswer(ownChildId, answer) {
    const otherAnswers = Object.entries(answersByChildId).filter(
      ([, otherAnswer]) => otherAnswer === DIFFERENT_CHILD || otherAnswer !== answer,
    );
    setAnswersByChildId({ ...Object.fromEntries(otherAnswers), [ownChildId]: answer });
  }

  const join = useAsyncAction(async () => {
    const childMerges = Object.entries(answersByChildId)
      .filter(([, answer]) => answer !== DIFFERENT_CHILD)
      .map(([ownChildId, familyChildId]) => ({ ownChildId, familyChildId }));
    await joinFamily({ code, childMerges });
    showNotice({ text: 'You joined the family' });
    // On a phone that had no child, the root navigator has already closed this flow.
    if (navigation.isFocused()) navigation.popToTop();
  });

  const footer = (
    <>
      {join.error && <Banner tone="error" message={describeAccountError(join.error)} />}
      <Button
        label="Join and share"
        isDisabled={!isAnswered}
        isLoading={join.isRunning}
        onPress={join.run}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Join this family?" />} footer={footer}>
      <Card>
        <FeatureRow
          icon="account-heart-outline"
          accent="breast"
          title="Invited by"
          subtitle={formatEmail(inviterEmail)}
        />
        <Text variant="caption" color="onSurfaceVariant">
          Everyone in their family will be able to see and edit your log and its photos.
        </Text>
      </Card>
      {childMatches.map(({ ownChild, familyChildren }) => (
        <ChildMatchCard
          key={ownChild.id}
          ownChild={ownChild}
          familyChildren={familyChildren}
          answer={answersByChildId[ownChild.id]}
          onAnswer={(answer) => selectAnswer(ownChild.id, answer)}
        />
      ))}
      <Card title="What you’ll share with each other">
        <FeatureRow
          icon="baby-face-outline"
          title="Every child’s profile and log"
          subtitle="Past entries and cry results too"
        />
        <FeatureRow icon="image-outline" accent="sleep" title="Milestones and their photos" />
        <FeatureRow icon="email-outline" accent="diaper" title="Your email addresses" />
        <Text variant="caption" color="onSurfaceVariant">
          Your chats with Fen and your subscription stay your own. If you leave later, everything
          shared stays with the family.
        </Text>
      </Card>
    </Screen>
  );
}
