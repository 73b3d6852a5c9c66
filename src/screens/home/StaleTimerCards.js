import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatTimeSince } from '../../domain/log/elapsedTime.js';
import { listStaleTimers } from '../../domain/log/timers.js';
import { useColors } from '../../hooks/useColors.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenEntrySheet } from '../log/useOpenEntrySheet.js';

const QUESTIONS = { sleep: 'When did this sleep end?', breast: 'When did this feed end?' };

export function StaleTimerCards({ entries }) {
  const colors = useColors();
  const now = useNow();
  const { openEntry } = useOpenEntrySheet();

  return listStaleTimers(entries, now).map((timer) => {
    const caption = `Its timer started ${formatTimeSince(timer.startAt, now).toLowerCase()}`;
    return (
      <Touchable
        key={timer.id}
        label={`${QUESTIONS[timer.type]} ${caption}`}
        pressedScale={0.98}
        onPress={() => openEntry(timer)}
        style={[styles.card, { backgroundColor: colors.warningContainer }]}
      >
        <Icon name="timer-alert-outline" color="warning" />
        <View style={styles.texts}>
          <Text variant="subtitle" color="warning">
            {QUESTIONS[timer.type]}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
        <Icon name="chevron-right" color="warning" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
