import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';

const STEP_PERCENT = 5;
// On iOS the library fixes the native slider's height at 40 points, whatever the style.
const IOS_SLIDER_SCALE = MIN_TOUCH_SIZE / 40;

export function VolumeSlider() {
  const colors = useColors();
  const volumePercent = useAppStore('soundStore', (state) => Math.round(state.volume * 100));
  const setVolume = useAppStore('soundStore', (state) => state.setVolume);

  return (
    <View style={styles.row}>
      <Icon name={volumePercent > 60 ? 'volume-high' : 'volume-medium'} color="onSurfaceVariant" />
      <Slider
        accessibilityLabel="Volume"
        minimumValue={STEP_PERCENT}
        maximumValue={100}
        step={STEP_PERCENT}
        value={volumePercent}
        onValueChange={(percent) => setVolume(percent / 100)}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    ...Platform.select({
      // The style applies to a wrapper. Android's slider fills its height only when it is a row.
      android: { flexDirection: 'row' },
      // The margin takes up the width that the scale adds.
      ios: { transform: [{ scale: IOS_SLIDER_SCALE }], marginHorizontal: SPACING.sm },
    }),
  },
});
