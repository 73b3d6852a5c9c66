import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useTimeline } from './useTimeline.js';

/** Renders `children({ child, milestone })` with the current records, or says why it cannot. */
export function MilestoneLoader({ childId, milestoneId, children }) {
  const navigation = useNavigation();
  const { child, timeline, status, reload } = useTimeline(childId);
  const milestone = timeline.find(({ id }) => id === milestoneId);
  if (milestone) return children({ child, milestone });

  return (
    <Screen header={<ScreenHeader />}>
      {status === 'failed' && <ErrorState title="Couldn’t open this milestone" onRetry={reload} />}
      {status === 'ready' && (
        <EmptyState pose="unsure" title="This milestone was deleted">
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
