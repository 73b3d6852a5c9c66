import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

const TAIL_RADIUS = 6;

/** `side` is 'start' for Fen and 'end' for the parent. `background` is a key of the palette. */
export function Bubble({ side, background, style, ...viewProps }) {
  const backgroundColor = useColors()[background];
  return <View style={[styles.bubble, styles[side], { backgroundColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  start: { alignSelf: 'flex-start', borderBottomStartRadius: TAIL_RADIUS },
  end: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomEndRadius: TAIL_RADIUS },
});
