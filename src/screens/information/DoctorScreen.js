import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { formatTemperature } from '../../domain/format.js';
import {
  FEVER_C,
  HIGH_FEVER_C,
  LOW_TEMPERATURE_C,
  VERY_HIGH_FEVER_C,
} from '../../domain/log/temperatureAdvice.js';
import { usePreferences } from '../../hooks/usePreferences.js';

const createSections = (preferences) => [
  {
    icon: 'ambulance',
    accent: 'error',
    title: 'Call your emergency number',
    subtitle: 'Now, for any one of these',
    items: [
      'Struggling to breathe',
      'Blue or gray lips or skin',
      'Hard to wake, or floppy',
      'A seizure',
      'A rash that doesn’t fade when you press a glass on it',
    ],
  },
  {
    icon: 'stethoscope',
    accent: 'warning',
    title: 'Call a doctor right away',
    subtitle: 'Day or night',
    items: [
      `${formatTemperature(FEVER_C, preferences)} or more, under 3 months old`,
      `${formatTemperature(HIGH_FEVER_C, preferences)} or more, at 3 to 6 months`,
      `${formatTemperature(VERY_HIGH_FEVER_C, preferences)} or more, at any age`,
      `A temperature below ${formatTemperature(LOW_TEMPERATURE_C, preferences)}`,
      'A weak or high-pitched cry, or crying that nothing soothes',
      'Green vomit',
      'A bulging soft spot on the head',
      'Feeding poorly, or fewer wet diapers',
    ],
  },
  {
    icon: 'heart-outline',
    accent: 'sleep',
    title: 'If it all feels too much',
    subtitle: 'It’s okay to take a break',
    items: [
      'Put your baby somewhere safe, like the crib',
      'Step away for 10 minutes, and call someone if you can',
      'Never shake a baby',
    ],
  },
];

export function DoctorScreen() {
  const sections = createSections(usePreferences());

  return (
    <Screen header={<ScreenHeader title="When to call a doctor" />}>
      {sections.map(({ icon, accent, title, subtitle, items }) => (
        <Card key={title}>
          <FeatureRow
            icon={icon}
            accent={accent}
            title={title}
            titleColor={accent}
            subtitle={subtitle}
          />
          <View role="list" style={styles.list}>
            {items.map((item) => (
              <View key={item} role="listitem" style={styles.item}>
                <Text aria-hidden variant="subtitle" color={accent}>
                  •
                </Text>
                <Text style={styles.itemText}>{item}</Text>
              </View>
            ))}
          </View>
        </Card>
      ))}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        You know your baby best. If something seems wrong, call, even when it isn’t listed here.
        Based on guidance from the NHS and the American Academy of Pediatrics.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.xs },
  itemText: { flex: 1 },
});
