import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useColors } from '../hooks/useColors.js';
import { useFailureNotice } from '../hooks/useFailureNotice.js';
import { useIsVisible } from '../hooks/useIsVisible.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** Shows the notice while its screen is focused. */
export function NoticeBar({ style }) {
  const colors = useColors();
  const isScreenVisible = useIsVisible();
  const notice = useAppStore('noticeStore', (state) => state.notice);
  const dismissNotice = useAppStore('noticeStore', (state) => state.dismissNotice);
  const showFailure = useFailureNotice();

  if (!notice || !isScreenVisible) return null;

  async function runAction() {
    dismissNotice();
    try {
      await notice.onAction();
    } catch {
      showFailure();
    }
  }

  return (
    <View role="status" style={[styles.bar, { backgroundColor: colors.inverseSurface }, style]}>
      <Text variant="label" color="inverseOnSurface" style={styles.text}>
        {notice.text}
      </Text>
      {notice.actionLabel && (
        <Button
          label={notice.actionLabel}
          variant="text"
          accent="inversePrimary"
          isCompact
          onPress={runAction}
        />
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        variant="text"
        accent="inverseOnSurface"
        onPress={dismissNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
