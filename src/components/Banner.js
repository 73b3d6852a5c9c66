import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useColors } from '../hooks/useColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONE_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted inline message. `tone` is primary, success, warning or error. */
export function Banner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
  style,
}) {
  const backgroundColor = useColors()[`${tone}Container`];
  const isAlert = tone !== 'primary';
  useAnnouncement(isAlert && (title ?? message));

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {message && <Text variant="caption">{message}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADIUS.field,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
