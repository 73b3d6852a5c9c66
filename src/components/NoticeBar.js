import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppStore } from '../hooks/useAppStore.js';
import { useColors } from '../hooks/useColors.js';
import { useFailureNotice } from '../hooks/useFailureNotice.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const NOTICE_DURATION_MS = 7000;
const HEADER_HEIGHT = 56;

/** Shows the notice below the header, where it covers none of the controls under the thumb. */
export function NoticeBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const notice = useAppStore('noticeStore', (state) => state.notice);
  const dismissNotice = useAppStore('noticeStore', (state) => state.dismissNotice);
  const showFailure = useFailureNotice();

  useAnnouncement(notice?.text);
  useEffect(() => {
    if (!notice) return undefined;
    const timeoutId = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  if (!notice) return null;

  async function runAction() {
    dismissNotice();
    try {
      await notice.onAction();
    } catch {
      showFailure();
    }
  }

  return (
    <View
      role="status"
      style={[
        styles.bar,
        { top: insets.top + HEADER_HEIGHT, backgroundColor: colors.inverseSurface },
      ]}
    >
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
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
