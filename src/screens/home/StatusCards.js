import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { findActiveTimer } from '../../domain/log/timers.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';
import { selectRecentEntries } from '../../store/entryStore.js';
import { LastEntryCards } from './LastEntryCards.js';
import { SleepCard } from './SleepCard.js';
import { StaleTimerCards } from './StaleTimerCards.js';

export function StatusCards({ child, isCompact }) {
  const { clock } = useServices();
  const entries = useAppStore('entryStore', selectRecentEntries(child.id));
  const hasFeedTimer = Boolean(findActiveTimer(entries, 'breast', clock.now()));
  const scrollRef = useRef(null);

  // Where the cards overflow, a feed's stop button is in the last row and a sleep's in the first.
  const scrollToTimer = useCallback(() => {
    if (hasFeedTimer) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasFeedTimer]);
  useEffect(scrollToTimer, [scrollToTimer]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      onLayout={scrollToTimer}
      contentContainerStyle={[styles.cards, isCompact && styles.compactCards]}
    >
      <StaleTimerCards entries={entries} />
      <SleepCard child={child} entries={entries} isCompact={isCompact} />
      <LastEntryCards child={child} entries={entries} isCompact={isCompact} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  compactCards: { gap: SPACING.sm },
});
