import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useIsVisible } from '../../hooks/useIsVisible.js';

const BARS = [
  { startScale: 0.5, endScale: 0.9, durationMs: 700 },
  { startScale: 1, endScale: 0.45, durationMs: 900 },
  { startScale: 0.7, endScale: 0.35, durationMs: 600 },
];

function LevelBar({ startScale, endScale, durationMs, isAnimated }) {
  const colors = useColors();
  const scale = useSharedValue(startScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!isAnimated) return undefined;
    scale.set(startScale);
    scale.set(withRepeat(withTiming(endScale, { duration: durationMs }), -1, true));
    return () => cancelAnimation(scale);
  }, [durationMs, endScale, isAnimated, scale, startScale]);

  return <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, scaleStyle]} />;
}

export function PlayingIndicator() {
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsVisible() && !isMotionReduced;

  return (
    <View style={styles.row}>
      {BARS.map((bar) => (
        <LevelBar key={bar.durationMs} {...bar} isAnimated={isAnimated} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, marginRight: SPACING.xs },
  bar: { width: 4, height: 18, borderRadius: 2, transformOrigin: 'bottom' },
});
