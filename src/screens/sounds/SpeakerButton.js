import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';
import { useServices } from '../../hooks/useServices.js';

const FAILURE_TEXT = 'Couldn’t open the speaker list. Connect one in your phone’s settings.';

export function SpeakerButton() {
  const { AudioRouteButton } = useServices();
  const colors = useColors();
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);

  const renderButton = (showPicker) => (
    <IconButton
      icon="cast-audio"
      label="Choose a speaker"
      variant="muted"
      onPress={() => showPicker().catch(() => showNotice({ text: FAILURE_TEXT }))}
    />
  );

  return (
    <AudioRouteButton
      iconColor={colors.onSurface}
      activeIconColor={colors.primary}
      style={[styles.systemButton, { backgroundColor: colors.surfaceVariant }]}
      renderButton={renderButton}
    />
  );
}

const styles = StyleSheet.create({
  systemButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
