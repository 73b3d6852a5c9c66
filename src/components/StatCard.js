import { StyleSheet, View } from 'react-native';
import { ENTRY_ICONS } from '../constants/entryIcons.js';
import { SPACING } from '../constants/theme.js';
import { Card } from './Card.js';
import { IconBadge } from './IconBadge.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One figure in the color of `entryType`. Cards in a row share its width. */
export function StatCard({ entryType, label, value, caption, isCompact = false, onPress }) {
  const accessibilityLabel = [label, value, caption].filter(Boolean).join(', ');
  const card = (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={[styles.labelRow, isCompact && styles.compactLabelRow]}>
        <IconBadge icon={ENTRY_ICONS[entryType]} accent={entryType} size={isCompact ? 24 : 30} />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.25}
          style={styles.fill}
        >
          {label}
        </Text>
      </View>
      <Text variant="subtitle" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      )}
    </Card>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.fill}>
        {card}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      pressedScale={0.97}
      onPress={() => onPress()}
      style={styles.fill}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  compactCard: { paddingVertical: SPACING.sm },
  compactLabelRow: { marginBottom: 2 },
});
