import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { FormScrollView } from './FormScrollView.js';
import { IconBadge } from './IconBadge.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: ANIMATION_DURATION_MS };
const DOUBLE_TAP_INTERVAL_MS = 250;

/** Absorbs the second tap of a double tap on the control that opened the sheet. */
function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/**
 * A bottom sheet that fills its parent: a transparent route, or a Portal through ModalSheet.
 * `children` scroll, and `footer` stays under the thumb and above the keyboard.
 */
export function Sheet({ title, subtitle, icon, accent, headerAction, footer, onClose, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: SPACING.md,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offsetY.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    },
  });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.header}>
                {icon && <IconBadge icon={icon} accent={accent} />}
                <View style={styles.titles}>
                  <Text
                    variant="title"
                    role="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                  >
                    {title}
                  </Text>
                  {subtitle && (
                    <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {headerAction}
                <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    marginTop: SPACING.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: 20, paddingTop: SPACING.md },
});
