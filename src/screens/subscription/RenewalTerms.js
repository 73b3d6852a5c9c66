import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';

const LEGAL_ROUTE_NAMES = ['Terms', 'Privacy'];

export function RenewalTerms() {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Text variant="footnote" color="onSurfaceVariant" style={styles.terms}>
        Renews automatically until you cancel.
      </Text>
      {LEGAL_ROUTE_NAMES.map((routeName) => (
        <Touchable
          key={routeName}
          role="link"
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        >
          <Text variant="footnote" color="onSurfaceVariant" style={styles.linkText}>
            {routeName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
  },
  terms: { flexShrink: 1, paddingVertical: SPACING.sm },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xs },
  linkText: { textDecorationLine: 'underline' },
});
