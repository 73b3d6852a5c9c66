import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { getControlColors } from './controlColors.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round button. It takes the variants of Button; screen readers announce `label`. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  accent,
  size = MIN_TOUCH_SIZE,
  isDisabled,
  onPress,
  style,
}) {
  const colors = useColors();
  const { background, foreground } = getControlColors(variant, accent);

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
