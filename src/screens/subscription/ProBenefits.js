import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Icon } from '../../components/Icon.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';

// Below this window height, the full layout would move the plans out of view.
const MIN_FULL_LAYOUT_HEIGHT = 800;

const BENEFITS = [
  {
    icon: 'microphone',
    accent: 'primary',
    title: 'Unlimited cry reads',
    subtitle: 'They get more personal as you answer',
  },
  {
    icon: 'chat-outline',
    accent: 'sleep',
    title: 'Unlimited questions',
    subtitle: 'Answered with your log in mind',
  },
];

/** `hasMessage` hides the benefits card, so that a message fits below the plans. */
export function ProBenefits({ tagline, hasMessage }) {
  const { height, fontScale } = useWindowDimensions();

  if (height / fontScale < MIN_FULL_LAYOUT_HEIGHT) {
    return (
      <View style={styles.compact}>
        <Mascot pose="comfort" size={104} />
        <View style={styles.compactTexts}>
          <Text variant="headline" role="heading">
            Fennlet Pro
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {tagline}
          </Text>
          {BENEFITS.map(({ icon, title }) => (
            <View key={title} style={styles.compactBenefit}>
              <Icon name={icon} size={18} />
              <Text variant="label" style={styles.compactTexts}>
                {title}
              </Text>
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <>
      <View style={styles.heading}>
        <Mascot pose="comfort" size={140} />
        <Text variant="headline" role="heading">
          Fennlet Pro
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {tagline}
        </Text>
      </View>
      {!hasMessage && (
        <Card>
          {BENEFITS.map((benefit) => (
            <FeatureRow key={benefit.title} {...benefit} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  compact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactTexts: { flex: 1, gap: 2 },
  compactBenefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
