import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { FeatureRow } from '../../../components/FeatureRow.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/theme.js';
import { formatCount } from '../../../domain/format.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatEntryCount } from '../formatEntryCount.js';

export function ImportNotesCard({
  summary: { usesDeviceTimeZone, duplicateCount, restoredCount },
}) {
  const { timeZone } = useServices().locale.getDefaults();

  return (
    <Card>
      <FeatureRow
        icon="earth"
        title="Time zone"
        subtitle={
          usesDeviceTimeZone
            ? `${timeZone.replaceAll('_', ' ')}, as on this phone`
            : 'As saved with each entry'
        }
      />
      {duplicateCount > 0 && (
        <FeatureRow
          icon="check-all"
          accent="success"
          title="Already there"
          subtitle={`${formatEntryCount(duplicateCount)} won’t be added twice`}
        />
      )}
      {restoredCount > 0 && (
        <FeatureRow
          icon="restore"
          accent="warning"
          title="Deleted earlier"
          subtitle={`${formatEntryCount(restoredCount)} will come back`}
        />
      )}
    </Card>
  );
}

export function SkippedRowsCard({ skippedGroups }) {
  const rowCount = skippedGroups.reduce((sum, group) => sum + group.count, 0);
  if (rowCount === 0) return null;

  return (
    <Card title={`${formatCount(rowCount, 'row')} skipped`}>
      {skippedGroups.map(({ reason, label, count, exampleText }) => (
        <View key={reason} accessible style={styles.row}>
          <View style={styles.texts}>
            <Text>{label}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {exampleText}
            </Text>
          </View>
          <Text variant="subtitle">{count}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
