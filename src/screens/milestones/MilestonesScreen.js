import { FlatList, StyleSheet } from 'react-native';
import { ChildSwitchButton } from '../../components/ChildSwitchButton.js';
import { ErrorState } from '../../components/ErrorState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { SuggestionCard } from './SuggestionCard.js';
import { TimelineRow } from './TimelineRow.js';
import { useTimeline } from './useTimeline.js';

// Each mounted row holds a decoded photo, so the list mounts only a few screens of rows.
const WINDOW_SCREEN_COUNT = 7;
const BATCH_ROW_COUNT = 6;

export function MilestonesScreen({ navigation }) {
  const child = useActiveChild();
  const { timeline, status, reload } = useTimeline(child.id);
  const hasSiblings = useAppStore('childStore', (state) => state.visibleChildren.length > 1);

  const openForm = (kind) =>
    navigation.navigate('Milestone', {
      screen: 'MilestoneForm',
      params: { childId: child.id, kind },
    });

  // Beside two buttons, the name fits only below the title.
  const header = (
    <TabHeader
      title="milestones"
      childName={child.name}
      maxTitleLength={hasSiblings ? 0 : undefined}
    >
      <ChildSwitchButton />
      <IconButton icon="plus" label="Add a milestone" variant="primary" onPress={openForm} />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.content}>
      {status === 'failed' && <ErrorState title="Couldn’t open the milestones" onRetry={reload} />}
      {status === 'ready' && (
        <FlatList
          // The key scrolls to the top after a milestone is added there, or the child changes.
          key={timeline[0].id}
          data={timeline}
          renderItem={({ item }) => <TimelineRow milestone={item} child={child} />}
          ListFooterComponent={
            <SuggestionCard child={child} milestones={timeline} onSelect={openForm} />
          }
          initialNumToRender={BATCH_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          windowSize={WINDOW_SCREEN_COUNT}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
