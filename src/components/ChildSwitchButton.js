import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useActiveChild } from '../hooks/useChild.js';
import { useColors } from '../hooks/useColors.js';
import { useFailureNotice } from '../hooks/useFailureNotice.js';
import { Avatar } from './Avatar.js';
import { Icon } from './Icon.js';
import { ModalSheet } from './ModalSheet.js';
import { RadioRow } from './RadioRow.js';
import { Touchable } from './Touchable.js';

const TITLE = 'Switch child';

/** The active child's avatar. A tap selects an only sibling, or lists the children. */
export function ChildSwitchButton() {
  const colors = useColors();
  const activeChild = useActiveChild();
  const visibleChildren = useAppStore('childStore', (state) => state.visibleChildren);
  const selectChild = useAppStore('childStore', (state) => state.selectChild);
  const showFailure = useFailureNotice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const siblings = visibleChildren.filter((child) => child !== activeChild);
  if (siblings.length === 0) return null;
  const onlySibling = siblings.length === 1 ? siblings[0] : null;

  function switchToChild(child) {
    setIsSheetOpen(false);
    selectChild(child.id).catch(showFailure);
  }

  return (
    <>
      <Touchable
        label={onlySibling ? `Switch to ${onlySibling.name}` : TITLE}
        onPress={() => (onlySibling ? switchToChild(onlySibling) : setIsSheetOpen(true))}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <Avatar child={activeChild} size={34} />
        <Icon name="swap-horizontal" size={20} color="onSurfaceVariant" />
      </Touchable>
      {isSheetOpen && (
        <ModalSheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={TITLE}>
            {visibleChildren.map((child) => (
              <RadioRow
                key={child.id}
                leading={<Avatar child={child} />}
                title={child.name}
                isSelected={child === activeChild}
                onPress={() => switchToChild(child)}
              />
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
    paddingLeft: 5,
    paddingRight: SPACING.sm,
  },
});
