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

const MAX_TAB_TITLE_LENGTH = 18;

/**
 * The large title of a tab, with `children` at the right. With a `childName` that fits in
 * `maxTitleLength` characters, the title "day" reads "Mia’s day".
 */
export function TabHeader({ title, childName, maxTitleLength = MAX_TAB_TITLE_LENGTH, children }) {
  const personalTitle = `${childName}’s ${title}`;
  const isPersonal = childName && personalTitle.length <= maxTitleLength;

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text variant="headline" role="heading" maxFontSizeMultiplier={1}>
          {isPersonal ? personalTitle : title[0].toUpperCase() + title.slice(1)}
        </Text>
        {childName && !isPersonal && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {childName}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
