import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Opens "When to call a doctor". It fills a card's row, or is centered with `isCentered`. */
export function DoctorLink({
  label = 'Worried? When to call a doctor',
  color = 'onSurfaceVariant',
  isCentered = false,
  ...textProps
}) {
  const navigation = useNavigation();

  return (
    <Touchable
      label={label}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Doctor')}
      style={styles.link}
    >
      <Icon name="stethoscope" size={18} color={color} />
      <Text
        variant="caption"
        color={color}
        style={isCentered ? styles.centeredLabel : styles.label}
        {...textProps}
      >
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  centeredLabel: { flexShrink: 1 },
});
