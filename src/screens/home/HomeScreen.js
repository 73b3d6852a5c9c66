import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

export function HomeScreen() {
  const child = useActiveChild();
  const entries = useAppStore('entryStore', selectRecentEntries(child?.id));
  const { openNewEntry } = useOpenEntrySheet();
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [listenCardHeight, setListenCardHeight] = useState(0);
  if (!child) return null;

  const quickLogCard = (
    <Card style={styles.quickLog}>
      {!isCompact && (
        <Text variant="subtitle" role="heading" style={styles.quickLogTitle}>
          Quick log
        </Text>
      )}
      <EntryTypeTiles onSelectType={(type) => openNewEntry({ childId: child.id, type })} />
    </Card>
  );

  return (
    <Screen
      header={<HomeHeader activeChild={child} />}
      footer={quickLogCard}
      noticeOffset={listenCardHeight + SPACING.xs}
      contentStyle={styles.content}
    >
      <StaleTimerCards entries={entries} />
      <SleepCard child={child} entries={entries} isCompact={isCompact} />
      <LastEntryCards child={child} entries={entries} isCompact={isCompact} />
      <View
        style={styles.listen}
        onLayout={(event) => setListenCardHeight(event.nativeEvent.layout.height)}
      >
        <ListenCard child={child} isCompact={isCompact} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  listen: { marginTop: 'auto' },
  quickLog: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  quickLogTitle: { marginHorizontal: SPACING.sm },
});
