import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { parseLogSummary } from '../../domain/chat/logSummary.js';
import { useColors } from '../../hooks/useColors.js';

export function SummarySheet({ summary, onClose }) {
  const colors = useColors();

  return (
    <ModalSheet
      title="What Fen sees"
      icon="text-box-check-outline"
      accent="primary"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Banner
        icon="lock-outline"
        message="This summary goes with your question. It has no name, photo, note or sound."
      />
      {parseLogSummary(summary).map(({ title, rows }) => (
        <View key={title} style={[styles.section, { backgroundColor: colors.surfaceVariant }]}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          {rows.map(({ label, value }) => (
            <View key={label} accessible style={styles.row}>
              <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, borderRadius: RADIUS.field, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  label: { minWidth: '40%' },
  value: { flex: 1 },
});
