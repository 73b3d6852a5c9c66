import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { FormScrollView } from './FormScrollView.js';
import { NoticeBar } from './NoticeBar.js';

const GRADIENT_START = { x: 0.1, y: 0 };
const GRADIENT_END = { x: 0.9, y: 1 };

/**
 * The gradient, the safe-area insets and keyboard avoidance. `header` and `footer` stay fixed.
 * `children` scroll, unless `isScrollable` is false because they bring their own list.
 * A notice appears below the content, or floats over it `noticeOffset` points from its bottom.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  noticeOffset,
  contentStyle,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the home bar and ends above it.
  const scrolledInset = isScrollable && !footer ? bottomInset : 0;
  const noticeStyle = noticeOffset
    ? [styles.floatingNotice, { bottom: noticeOffset }]
    : { marginBottom: SPACING.xs + scrolledInset };

  return (
    <LinearGradient
      colors={colors.gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={scrolledInset - bottomInset}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            { paddingTop: insets.top, paddingBottom: bottomInset - scrolledInset },
          ]}
        >
          {header && <View style={styles.header}>{header}</View>}
          <View style={styles.fill}>
            {isScrollable ? (
              <FormScrollView
                style={styles.fill}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: SPACING.md + scrolledInset },
                  contentStyle,
                ]}
              >
                {children}
              </FormScrollView>
            ) : (
              <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
            )}
            <NoticeBar style={noticeStyle} />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingNotice: { position: 'absolute', left: 0, right: 0 },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
