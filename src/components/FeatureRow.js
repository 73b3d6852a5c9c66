import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { IconBadge } from './IconBadge.js';
import { Text } from './Text.js';

/** A tinted icon (or `leading`), a title, an optional subtitle, and `children` at the right. */
export function FeatureRow({
  icon,
  accent,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  children,
}) {
  return (
    <View style={styles.row}>
      {leading ?? <IconBadge icon={icon} accent={accent} />}
      <View style={styles.texts}>
        <Text variant="subtitle" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
