import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Mascot } from '../../components/mascot/Mascot.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';

// In the units of a 100 × 100 view box centered on the origin.
const RING_RADIUS = 41.5;
const RING_WIDTH = 3;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Fen, whose ears follow the input level, in a ring that closes as the capture completes. */
export function ListeningRing({ size }) {
  const colors = useColors();
  const level = useAppStore('listeningStore', (state) => state.levels.at(-1));
  const progress = useAppStore('listeningStore', (state) => state.progress);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Listening"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={50} fill={colors.translucentSurface} />
        <Circle
          r={RING_RADIUS}
          fill={colors.surface}
          stroke={colors.primaryContainer}
          strokeWidth={RING_WIDTH}
        />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.primary}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
        />
      </Svg>
      <Mascot pose="listening" size={0.62 * size} level={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
