import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { IconBadge } from '../../components/IconBadge.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme.js';
import { ENTRY_TYPES } from '../../domain/recordSchemas.js';

const TILE_LABELS = {
  breast: 'Breast',
  bottle: 'Bottle',
  sleep: 'Sleep',
  diaper: 'Diaper',
  solids: 'Solids',
  pumping: 'Pump',
  temperature: 'Temp',
};
const TILE_ANIMATION = ZoomIn.duration(ANIMATION_DURATION_MS);

export function EntryTypeTiles({ onSelectType }) {
  return (
    <View style={styles.row}>
      {ENTRY_TYPES.map((type) => (
        <Touchable
          key={type}
          label={`Log ${type}`}
          onPress={() => onSelectType(type)}
          style={styles.tile}
        >
          <Animated.View entering={TILE_ANIMATION}>
            <IconBadge icon={ENTRY_ICONS[type]} accent={type} size={46} style={styles.badge} />
          </Animated.View>
          <Text
            variant="footnote"
            color="onSurfaceVariant"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {TILE_LABELS[type]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs },
  badge: { width: 'auto', marginHorizontal: 2, borderRadius: RADIUS.field },
});
