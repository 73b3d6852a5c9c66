import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';

// Below this window height, the stacked heading would move the plans out of view.
const MIN_STACKED_WINDOW_HEIGHT = 800;

export function PaywallHeading({ tagline }) {
  const { height, fontScale } = useWindowDimensions();
  const isStacked = height / fontScale >= MIN_STACKED_WINDOW_HEIGHT;
  const align = isStacked ? 'center' : 'left';

  return (
    <View style={[styles.heading, !isStacked && styles.row]}>
      <Mascot pose="comfort" size={isStacked ? 140 : 76} />
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align={align} maxFontSizeMultiplier={1.2}>
          Fennlet Pro
        </Text>
        <Text variant={isStacked ? 'body' : 'caption'} color="onSurfaceVariant" align={align}>
          {tagline}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flexShrink: 1 },
});
