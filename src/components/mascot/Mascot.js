import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsVisible } from '../../hooks/useIsVisible.js';
import { MascotDrawing } from './MascotDrawing.js';

const BREATH_DURATION_MS = 1800;
const BREATH_SCALE = 1.025;
const EYES_OPEN_DURATION_MS = 3800;
const BLINK_DURATION_MS = 140;
const MAX_EAR_LIFT_ANGLE = 12;

function useBreathingStyle(isAnimated) {
  const scale = useSharedValue(1);

  useEffect(() => {
    if (!isAnimated) return undefined;
    scale.set(1);
    scale.set(withRepeat(withTiming(BREATH_SCALE, { duration: BREATH_DURATION_MS }), -1, true));
    return () => cancelAnimation(scale);
  }, [isAnimated, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
}

function useIsBlinking(isAnimated) {
  const [isBlinking, setIsBlinking] = useState(false);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const delayMs = isBlinking ? BLINK_DURATION_MS : EYES_OPEN_DURATION_MS;
    const timeoutId = setTimeout(() => setIsBlinking(!isBlinking), delayMs);
    return () => clearTimeout(timeoutId);
  }, [isAnimated, isBlinking]);

  return isAnimated && isBlinking;
}

/** Fen, who breathes and blinks. `pose` is a key of POSES. `level`, from 0 to 1, raises the ears. */
export function Mascot({ pose = 'happy', size = 150, level = 0, style }) {
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsVisible() && !isMotionReduced;
  const breathingStyle = useBreathingStyle(isAnimated);
  const isBlinking = useIsBlinking(isAnimated);
  const earLiftAngle = isAnimated ? level * MAX_EAR_LIFT_ANGLE : 0;

  return (
    <Animated.View
      aria-hidden
      style={[styles.mascot, { width: size, height: size }, breathingStyle, style]}
    >
      <MascotDrawing pose={pose} size={size} earLiftAngle={earLiftAngle} isBlinking={isBlinking} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mascot: { transformOrigin: 'bottom' },
});
