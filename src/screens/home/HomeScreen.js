import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { findActiveTimer } from '../../domain/log/timers.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useServices } from '../../hooks/useServices.js';
import { selectRecentEntries } from '../../store/entryStore.js';
import { ListenCard } from '../cry/ListenCard.js';
import { EntryTypeTiles } from '../log/EntryTypeTiles.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';
import { HomeHeader } from './HomeHeader.js';
import { LastEntryCards } from './LastEntryCards.js';
import { SleepCard } from './SleepCard.js';
import { StaleTimerCards } from './StaleTimerCards.js';
import { useCardsLayout } from './useCardsLayout.js';

export function HomeScreen() {
  const { clock } = useServices();
  const child = useActiveChild();
  const entries = useAppStore('entryStore', selectRecentEntries(child?.id));
  const { openNewEntry } = useOpenEntrySheet();
  const isCompact = useIsShortScreen();
  const { scrollViewProps, noticeOffset } = useCardsLayout({
    hasFeedTimer: Boolean(findActiveTimer(entries, 'breast', clock.now())),
  });
  if (!child) return null;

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
        {...scrollViewProps}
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
