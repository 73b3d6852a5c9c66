import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ENTRY_ICONS } from '../../constants/entryIcons.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatAge, getAgeDays } from '../../domain/age.js';
import { isRunningTimer } from '../../domain/entryQueries.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { useNow } from '../../hooks/useNow.js';
import { selectRecentEntries } from '../../store/entryStore.js';

function TimerBadge({ type }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[type], borderColor: colors.surface }]}>
      <Icon name={ENTRY_ICONS[type]} size={12} color="surface" />
    </View>
  );
}

/** An avatar with a badge for its latest running timer. The active chip adds the name and age. */
export function ChildChip({ child, isActive, onPress }) {
  const colors = useColors();
  const now = useNow(MINUTE_MS);
  const age =
    getAgeDays(child.birthDate, now) === 0 ? 'born today' : formatAge(child.birthDate, now);
  const timer = useAppStore('entryStore', selectRecentEntries(child.id)).findLast(isRunningTimer);
  const timerText = timer ? `, ${timer.type} timer running` : '';
  const borderColor = isActive ? colors.primary : colors.surface;

  return (
    <Touchable
      role="radio"
      label={`${child.name}, ${age}${timerText}`}
      isSelected={isActive}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor }]}
    >
      <View>
        <Avatar child={child} size={34} />
        {timer && <TimerBadge type={timer.type} />}
      </View>
      {isActive && (
        <View style={styles.texts}>
          <Text
            variant="subtitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {child.name}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            style={styles.age}
          >
            {age}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 196,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    padding: 3,
  },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
