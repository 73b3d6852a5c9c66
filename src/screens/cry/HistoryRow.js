import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { formatTime } from '../../domain/format.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { useFailureNotice } from '../../hooks/useFailureNotice.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { LABEL_ICONS, LABEL_TITLES, describeFeedback } from './cryLabels.js';

const DELETE_DRAG_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete read' }];

function DeleteBackground() {
  const backgroundColor = useColors().errorContainer;
  return (
    <View aria-hidden style={[styles.deleteBackground, { backgroundColor }]}>
      <Icon name="trash-can-outline" color="error" />
      <Text variant="label" color="error">
        Delete
      </Text>
    </View>
  );
}

/** A tap opens the read, which has a delete button. A swipe to the left deletes it. */
export const HistoryRow = memo(function HistoryRow({ read }) {
  const colors = useColors();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const deleteRead = useAppStore('cryStore', (state) => state.deleteRead);
  const showFailure = useFailureNotice();
  const swipeableRef = useRef(null);
  // The row moves with the pointer, so a swipe ends on the row like a tap does.
  const isSwipingRef = useRef(false);

  const title = LABEL_TITLES[read.topLabel];
  const feedback = describeFeedback(read);
  const time = formatTime(read.at, preferences);

  function openRead() {
    if (isSwipingRef.current) return;
    navigation.navigate('CryResult', {
      childId: read.childId,
      readId: read.id,
      isFromHistory: true,
    });
  }

  async function handleDelete() {
    try {
      await deleteRead(read);
    } catch {
      swipeableRef.current?.close();
      showFailure();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DRAG_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleDelete}
      containerStyle={[styles.rounded, styles.container]}
      childrenContainerStyle={[styles.rounded, { backgroundColor: colors.surface }]}
    >
      <Touchable
        label={`${title}, ${time}, ${feedback.text}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        pressedScale={0.98}
        onPress={openRead}
        style={styles.row}
      >
        <FeatureRow
          icon={LABEL_ICONS[read.topLabel]}
          accent={read.topLabel}
          title={title}
          subtitle={`${time} · ${feedback.text}`}
        >
          <Icon name={feedback.icon} color={feedback.color} />
        </FeatureRow>
      </Touchable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  rounded: { borderRadius: RADIUS.card },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
