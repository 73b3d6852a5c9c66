import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { RestoreProgress } from './RestoreProgress.js';

/** The first pull on a phone without a child. The root navigator closes it when one arrives. */
export function RestoreScreen({ navigation }) {
  const { hasFailed, lastSyncedAt, restoreProgress, syncRecords } = useAppStore(
    'syncStore',
    (state) => state,
  );
  const isOnline = useAppStore('networkStore', (state) => state.isOnline);
  const retry = useAsyncAction(syncRecords);

  function renderState() {
    if ((hasFailed || !isOnline) && !retry.isRunning) {
      return (
        <ErrorState
          title="Couldn’t get your log yet"
          message="It’s safe in your account. Check your connection and try again."
          onRetry={retry.run}
        />
      );
    }
    if (restoreProgress || !lastSyncedAt || retry.isRunning) {
      return (
        <EmptyState
          pose="listening"
          title="Getting your family’s log"
          message="Photos follow afterwards."
        >
          <Card>
            <RestoreProgress restoreProgress={restoreProgress} />
          </Card>
        </EmptyState>
      );
    }
    return (
      <EmptyState
        title="You’re signed in"
        message="There’s no log in this account yet. Start one, or join someone who already has."
      >
        <Button
          label="Add your baby"
          onPress={() => navigation.popTo('Onboarding', { screen: 'FirstChild' })}
        />
        <Button
          label="Join a family with a code"
          variant="surface"
          onPress={() => navigation.navigate('JoinFamily')}
        />
        <Button
          label="Manage account"
          variant="text"
          onPress={() => navigation.navigate('AccountDetails')}
        />
      </EmptyState>
    );
  }

  return <Screen header={<ScreenHeader isModal />}>{renderState()}</Screen>;
}
