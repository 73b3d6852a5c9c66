import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SHORT_SCREEN_HEIGHT } from '../src/constants/theme.js';

const MAX_PHONE_WIDTH = 430;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 26, left: 0 };
const STATUS_BAR_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

/** Gives the preview a phone's width and safe-area insets. */
export function FakeSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = { x: 0, y: 0, width: Math.min(width, MAX_PHONE_WIDTH), height };

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={height < SHORT_SCREEN_HEIGHT ? STATUS_BAR_INSETS : NOTCHED_INSETS}
      >
        <View style={[styles.phone, { width: frame.width }]}>{children}</View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
});
