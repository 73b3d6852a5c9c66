import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Icon } from '../../components/Icon.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SUGGESTED_PRESETS } from '../../constants/milestonePresets.js';
import { SPACING } from '../../constants/theme.js';
import { suggestPresets } from '../../domain/milestones/timeline.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useServices } from '../../hooks/useServices.js';

export function SuggestionCard({ child, milestones, onSelect }) {
  const now = useServices().clock.now();
  const isShortScreen = useIsShortScreen();
  const presets = suggestPresets({ presets: SUGGESTED_PRESETS, child, milestones, now });
  if (presets.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Mascot pose="happy" size={isShortScreen ? 88 : 120} />
        <Text variant="title" role="heading" align="center">
          Firsts worth keeping
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Add them whenever they come. Every baby has their own pace.
        </Text>
      </View>
      {presets.map(({ kind, title, icon, accent }) => (
        <Touchable
          key={kind}
          label={`Add ${title}`}
          pressedScale={0.98}
          onPress={() => onSelect(kind)}
        >
          <FeatureRow icon={icon} accent={accent} title={title}>
            <Icon name="plus" color="primary" />
          </FeatureRow>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs },
  heading: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xl },
});
