import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { CompactPlayerBar } from '../screens/sounds/CompactPlayerBar.js';

const TAB_ICONS = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Day: { selected: 'calendar-blank', unselected: 'calendar-blank-outline' },
  Sounds: { selected: 'music-note', unselected: 'music-note-outline' },
  Ask: { selected: 'chat', unselected: 'chat-outline' },
  Milestones: { selected: 'star-four-points', unselected: 'star-four-points-outline' },
};

function TabButton({ name, isSelected, onPress }) {
  const colors = useColors();
  const color = isSelected ? 'activeTab' : 'onSurfaceVariant';

  return (
    <Touchable role="tab" label={name} isSelected={isSelected} onPress={onPress} style={styles.tab}>
      <View
        style={[
          styles.iconShape,
          { backgroundColor: isSelected ? colors.activeTabContainer : colors.surface },
        ]}
      >
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
      </View>
      <Text variant="footnote" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const colors = useColors();
  const selectedName = state.routes[state.index].name;

  function openTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key });
    navigation.navigate(name);
  }

  return (
    <View
      style={{
        backgroundColor: colors.surface,
        paddingBottom: Math.max(insets.bottom, SPACING.sm),
      }}
    >
      {selectedName !== 'Sounds' && (
        <CompactPlayerBar onOpen={() => navigation.navigate('Sounds')} />
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={name}
            name={name}
            isSelected={name === selectedName}
            onPress={() => openTab({ key, name })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  iconShape: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
