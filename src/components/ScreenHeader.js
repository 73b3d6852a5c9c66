import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A back button (or a close button, with `isModal`), a title (or `center`), and `children` at the right. */
export function ScreenHeader({ title, center, isModal = false, onBack, children }) {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {center}
        {title && (
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large title of a tab, with `children` at the right. A long `childName` is shortened alone. */
export function TabHeader({ title, childName, children }) {
  const fullTitle = childName ? `${childName}’s ${title}` : title;

  return (
    <View style={styles.row}>
      <View
        accessible
        role="heading"
        aria-label={fullTitle}
        style={[styles.title, styles.tabTitle]}
      >
        {childName && (
          <Text
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.childName}
          >
            {childName}
          </Text>
        )}
        <Text variant="headline" maxFontSizeMultiplier={1} style={styles.fixedTitle}>
          {childName ? `’s ${title}` : title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  tabTitle: { flexDirection: 'row' },
  childName: { flexShrink: 1 },
  fixedTitle: { flexShrink: 0 },
});
