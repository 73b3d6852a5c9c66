import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../components/Chip.js';
import { SOUND_CATEGORIES } from '../../constants/soundCatalog.js';
import { SPACING } from '../../constants/theme.js';

// The partly visible tab shows that the row scrolls.
const VISIBLE_TAB_COUNT = 4.6;
const TAB_GAP = 6;

/** A row of categories that keeps the selected one centered. */
export function CategoryTabs({ selectedId, onSelect }) {
  const scrollViewRef = useRef(null);
  const [centerXById, setCenterXById] = useState({});
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const minTabWidth = (windowWidth - SPACING.lg) / VISIBLE_TAB_COUNT - TAB_GAP;
  const scrollX = Math.max(0, (centerXById[selectedId] ?? 0) - windowWidth / 2);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  function recordLayout(id, { x, width }) {
    setCenterXById((previous) => ({ ...previous, [id]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label="Sound categories"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {SOUND_CATEGORIES.map(({ id, title }) => (
        <View key={id} onLayout={({ nativeEvent }) => recordLayout(id, nativeEvent.layout)}>
          <Chip
            role="tab"
            label={title}
            variant="surface"
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            style={[styles.tab, { minWidth: minTabWidth }]}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  tab: { paddingHorizontal: 10 },
  row: { gap: TAB_GAP, paddingHorizontal: SPACING.lg },
});
