import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text.js';
import { formatStopwatch } from '../../domain/log/elapsedTime.js';
import { useNow } from '../../hooks/useNow.js';

const TICK_INTERVAL_MS = 1000;

/** The time since `startAt`. Only this text re-renders each second. */
export function Stopwatch({ startAt, ...textProps }) {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <Text role="timer" numberOfLines={1} style={styles.digits} {...textProps}>
      {formatStopwatch(startAt, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
