import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../constants/theme.js';

const TRANSITION = { animation: 'timing', config: { duration: ANIMATION_DURATION_MS } };

/** Returns the `screenOptions` of every stack navigator. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : 'slide_from_right',
    transitionSpec: { open: TRANSITION, close: TRANSITION },
  };
}
