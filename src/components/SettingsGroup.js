import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../constants/theme.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** A titled card of rows with dividers between them. */
export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="label" color="onSurfaceVariant" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  card: { gap: 0, paddingVertical: SPACING.xs },
});
