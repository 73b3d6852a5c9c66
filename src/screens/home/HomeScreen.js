import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SHORT_SCREEN_HEIGHT, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { selectRecentEntries } from '../../store/entryStore.js';
import { ListenCard } from '../cry/ListenCard.js';
import { EntryTypeTiles } from '../log/EntryTypeTiles.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { HomeHeader } from './HomeHeader.js';
import { LastEntryCards } from './LastEntryCards.js';
import { SleepCard } from './SleepCard.js';
import { StaleTimerCards } from './StaleTimerCards.js';

const NOTICE_HEIGHT = 56;
// A notice can overlap the padding of the cards above it and of the footer below it.
const NOTICE_OVERLAP = SPACING.sm;

export function HomeScreen() {
  const child = useActiveChild();
  const entries = useAppStore('entryStore', selectRecentEntries(child?.id));
  const { openNewEntry } = useOpenEntrySheet();
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  if (!child) return null;

  // Without free space below the cards, a notice moves to the top, clear of both stop buttons.
  const hasSpaceForNotice = viewportHeight - cardsHeight >= NOTICE_HEIGHT - 2 * NOTICE_OVERLAP;
  const noticeOffset = hasSpaceForNotice ? -NOTICE_OVERLAP : viewportHeight - NOTICE_HEIGHT;

  const footer = (
    <>
      <ListenCard child={child} isCompact={isCompact} />
      <Card style={styles.quickLog}>
        {!isCompact && (
          <Text variant="subtitle" role="heading" style={styles.quickLogTitle}>
            Quick log
          </Text>
        )}
        <EntryTypeTiles onSelectType={(type) => openNewEntry({ childId: child.id, type })} />
      </Card>
    </>
  );

  return (
    <Screen
      header={<HomeHeader activeChild={child} />}
      footer={footer}
      isScrollable={false}
      noticeOffset={noticeOffset}
      contentStyle={styles.content}
    >
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setCardsHeight(height)}
        contentContainerStyle={[styles.cards, isCompact && styles.compactCards]}
      >
        <StaleTimerCards entries={entries} />
        <SleepCard child={child} entries={entries} isCompact={isCompact} />
        <LastEntryCards child={child} entries={entries} isCompact={isCompact} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  compactCards: { gap: SPACING.sm },
  quickLog: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  quickLogTitle: { marginHorizontal: SPACING.sm },
});
