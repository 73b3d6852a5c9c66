import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Text } from './Text.js';

export function Card({ title, style, children, ...viewProps }) {
  const colors = useColors();
  const themedStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.cardShadow}`,
  };

  return (
    <View style={[styles.card, themedStyle, style]} {...viewProps}>
      {title && (
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
