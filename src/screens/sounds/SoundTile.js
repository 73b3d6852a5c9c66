import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SOUND_TILE_GRADIENTS } from '../../constants/soundColors.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { PlayingIndicator } from './PlayingIndicator.js';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };
const WAVE_PATH = 'M0 20C18 6 36 0 56 4C80 9 96 26 124 24C144 23 160 15 172 8V52H0Z';
// Above this scale, a long word no longer fits the width of a tile.
const MAX_TITLE_FONT_SCALE = 1.5;

export function SoundTile({ track, iconSize, hasDescription }) {
  const { colors, dark: isNight } = useTheme();
  const status = useAppStore('soundStore', (state) =>
    state.trackId === track.id ? state.status : 'stopped',
  );
  const toggleTrack = useAppStore('soundStore', (state) => state.toggleTrack);
  const isSelected = status === 'playing' || status === 'paused';

  return (
    <Touchable
      label={isSelected ? `${track.title}, ${status}` : track.title}
      onPress={() => toggleTrack(track.id)}
      style={styles.tile}
    >
      <LinearGradient
        colors={SOUND_TILE_GRADIENTS[track.hue][isNight ? 'night' : 'day']}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.background}
      >
        <Svg width="100%" height="45%" viewBox="0 0 172 52" preserveAspectRatio="none">
          <Path d={WAVE_PATH} fill={colors.translucentWhite} opacity={isNight ? 0.5 : 1} />
        </Svg>
      </LinearGradient>
      {isSelected && <View style={[styles.outline, { borderColor: colors.primary }]} />}
      <View style={styles.iconRow}>
        <Icon name={track.icon} size={iconSize} />
        {status === 'playing' && <PlayingIndicator />}
        {status === 'paused' && <Icon name="play" color="primary" />}
      </View>
      <View>
        <Text variant="subtitle" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {track.title}
        </Text>
        {hasDescription && <Text variant="footnote">{track.description}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 100,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  background: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.card, borderWidth: 2.5 },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
