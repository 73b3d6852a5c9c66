import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { ChildChip } from './ChildChip.js';

const CHIP_SPACING = MIN_TOUCH_SIZE + SPACING.sm;

export function HomeHeader({ activeChild }) {
  const navigation = useNavigation();
  const visibleChildren = useAppStore('childStore', (state) => state.visibleChildren);
  const selectChild = useAppStore('childStore', (state) => state.selectChild);
  const showFailure = useFailureNotice();
  const scrollRef = useRef(null);
  const activeIndex = visibleChildren.findIndex(({ id }) => id === activeChild.id);

  // Half of the previous chip stays in view, which shows that the row scrolls.
  const scrollToActiveChip = useCallback(() => {
    const offset = activeIndex > 1 ? (activeIndex - 0.5) * CHIP_SPACING : 0;
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [activeIndex]);
  useEffect(scrollToActiveChip, [scrollToActiveChip]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToActiveChip}
        contentContainerStyle={styles.row}
      >
        <View role="radiogroup" aria-label="Child" style={styles.row}>
          {visibleChildren.map((child) => (
            <ChildChip
              key={child.id}
              child={child}
              isActive={child.id === activeChild.id}
              onPress={() => selectChild(child.id).catch(showFailure)}
            />
          ))}
        </View>
        <IconButton icon="plus" label="Add child" onPress={() => navigation.navigate('AddChild')} />
      </ScrollView>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
