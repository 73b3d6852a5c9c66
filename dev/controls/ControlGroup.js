import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/Chip.js';
import { Text } from '../../src/components/Text.js';
import { SPACING } from '../../src/constants/theme.js';

/** A titled row of `commands`: `{ label, run, isSelected }`, where `isSelected` is an optional function. */
export function ControlGroup({ title, commands = [], children }) {
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);

  async function runCommand(command) {
    await command.run();
    rerender();
  }

  return (
    <View style={styles.group}>
      <Text variant="label" color="onSurfaceVariant">
        {title}
      </Text>
      <View style={styles.commands}>
        {commands.map((command) => (
          <Chip
            key={command.label}
            role="button"
            label={command.label}
            isSelected={command.isSelected?.()}
            onPress={() => runCommand(command)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  commands: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
