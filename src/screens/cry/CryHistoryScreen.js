import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { HeaderTitles } from '../../components/HeaderTitles.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { formatRelativeDate } from '../../domain/format.js';
import { parseCalendarDate, toCalendarDate } from '../../domain/time.js';
import { useChild } from '../../hooks/useChild.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { GuessExplanationButton } from './GuessExplanationButton.js';
import { HistoryRow } from './HistoryRow.js';
import { MatchSummaryCard } from './MatchSummaryCard.js';
import { useOpenListen } from './useOpenListen.js';

/** Returns one section for each local date, newest first, from `reads` in ascending order. */
function groupReadsByDate(reads) {
  const sections = [];
  for (const read of [...reads].reverse()) {
    const date = toCalendarDate(read.at);
    if (sections.at(-1)?.key !== date) sections.push({ key: date, data: [] });
    sections.at(-1).data.push(read);
  }
  return sections;
}

function ReadList({ reads }) {
  const { clock } = useServices();
  const sections = useMemo(() => groupReadsByDate(reads), [reads]);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<MatchSummaryCard reads={reads} />}
      renderSectionHeader={({ section }) => (
        <Text variant="label" role="heading" color="onSurfaceVariant" style={styles.date}>
          {formatRelativeDate(parseCalendarDate(section.key), clock.now())}
        </Text>
      )}
      renderItem={({ item }) => <HistoryRow read={item} />}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function CryHistoryScreen({ route }) {
  const child = useChild(route.params.childId);
  const openListen = useOpenListen(child.id);
  const { records: reads, status, reload } = useRecords('reads', { childId: child.id });
  const hasReads = reads.length > 0;

  return (
    <Screen
      isScrollable={!hasReads}
      header={
        <ScreenHeader center={<HeaderTitles title="Cry history" subtitle={child.name} />}>
          <GuessExplanationButton />
        </ScreenHeader>
      }
    >
      {status === 'loading' && <LoadingState message="Opening the history" />}
      {status === 'failed' && <ErrorState title="Couldn’t open the history" onRetry={reload} />}
      {status === 'ready' && !hasReads && (
        <EmptyState
          title="No cry reads yet"
          message="Each read is kept here, so you can say later what it turned out to be."
        >
          <Button label="Listen to cry" icon="microphone" onPress={openListen} />
        </EmptyState>
      )}
      {hasReads && <ReadList reads={reads} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md },
  listContent: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  date: { marginTop: SPACING.lg, marginLeft: SPACING.xs },
});
