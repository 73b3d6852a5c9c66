import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Icon } from './Icon.js';

/** An icon in a tinted circle. `accent` is a palette key that has a container color. */
export function IconBadge({ icon, accent = 'primary', size = 44, style }) {
  const backgroundColor = useColors()[`${accent}Container`];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
