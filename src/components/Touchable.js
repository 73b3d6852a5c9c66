import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../constants/theme.js';

const CHECKABLE_ROLES = ['radio', 'checkbox', 'switch'];

/** The base of every control: a role, a label, a 44-point target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isSelected,
  pressedScale = 0.95,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const selectionProp = CHECKABLE_ROLES.includes(role) ? 'aria-checked' : 'aria-selected';

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...{ [selectionProp]: isSelected }}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        isDisabled && styles.disabled,
        pressed && styles.pressed,
        pressed && !isMotionReduced && { transform: [{ scale: pressedScale }] },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.8 },
});
