import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useChild } from '../../hooks/useChild.js';
import { useRecords } from '../../hooks/useRecords.js';
import { ContextCard } from './ContextCard.js';
import { FeedbackCard } from './FeedbackCard.js';
import { ResultCard } from './ResultCard.js';
import { EarlierReadHeader, NewReadHeader } from './ResultHeader.js';
import { TipsCard } from './TipsCard.js';

export function CryResultScreen({ navigation, route }) {
  const { childId, readId, isFromHistory = false } = route.params;
  const child = useChild(childId);
  const { records, status, reload } = useRecords('reads', { childId });
  const read = records.find((record) => record.id === readId);

  if (!read) {
    return (
      <Screen header={<ScreenHeader isModal={!isFromHistory} />}>
        {status === 'loading' && <LoadingState message="Opening this read" />}
        {status === 'failed' && <ErrorState title="Couldn’t open this read" onRetry={reload} />}
        {status === 'ready' && (
          <EmptyState pose="unsure" title="This read was deleted">
            <Button label="Done" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={isFromHistory ? <EarlierReadHeader read={read} /> : <NewReadHeader read={read} />}
      footer={<FeedbackCard read={read} onDone={navigation.goBack} />}
    >
      <ResultCard child={child} read={read} isPast={isFromHistory} />
      <ContextCard child={child} read={read} />
      <TipsCard read={read} isPast={isFromHistory} />
    </Screen>
  );
}
