import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useActiveChild, useChild } from '../../hooks/useChild.js';

/** Returns the chosen `child`, at first the active one, and `childChips` to render. */
export function useChildChoice() {
  const children = useAppStore('childStore', (state) => state.children);
  const activeChild = useActiveChild();
  const [chosenChildId, setChosenChildId] = useState(null);
  // When a sync deletes the last child, the screen still renders while it closes.
  const [initialChild] = useState(activeChild);
  const child = useChild(chosenChildId) ?? activeChild ?? initialChild;

  const childChips = children.length > 1 && (
    <View role="radiogroup" aria-label="Child" style={styles.chips}>
      {children.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          variant="surface"
          isSelected={id === child?.id}
          onPress={() => setChosenChildId(id)}
          style={styles.chip}
        />
      ))}
    </View>
  );

  return { child, childChips };
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, maxWidth: '100%' },
});
