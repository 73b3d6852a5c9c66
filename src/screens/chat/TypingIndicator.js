import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useIsVisible } from '../../hooks/useIsVisible.js';
import { Bubble } from './Bubble.js';

const DOT_DELAYS_MS = [0, 150, 300];
const FADE_TIMING = { duration: 450 };
const MIN_OPACITY = 0.4;

// Reanimated skips the animation under reduced motion.
function Dot({ delayMs }) {
  const colors = useColors();
  const isVisible = useIsVisible();
  const opacity = useSharedValue(MIN_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isVisible) return undefined;
    opacity.set(MIN_OPACITY);
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, FADE_TIMING), -1, true)));
    return () => cancelAnimation(opacity);
  }, [delayMs, isVisible, opacity]);

  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.onSurfaceVariant }, fadeStyle]} />
  );
}

export function TypingIndicator() {
  return (
    <Bubble
      accessible
      role="progressbar"
      aria-label="Fen is typing"
      side="start"
      background="surface"
      style={styles.indicator}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 46,
    marginVertical: SPACING.md / 2,
  },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
