import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../hooks/useColors.js';

/** A decorative icon. `color` is a key of the palette. */
export function Icon({ name, size = 24, color = 'onSurface', style }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
