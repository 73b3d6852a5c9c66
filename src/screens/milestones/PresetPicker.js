import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { FORM_PRESETS, findPreset } from '../../constants/milestonePresets.js';
import { SPACING } from '../../constants/theme.js';

/** Calls `onChange` with the preset's `kind`, and with its `title` unless the user typed one. */
export function PresetPicker({ kind, title, onChange }) {
  const selectedPreset = findPreset(kind, FORM_PRESETS);
  const hasTypedTitle = title.trim() !== '' && title !== findPreset(kind).title;

  return (
    <View role="radiogroup" aria-label="Kind of milestone" style={styles.chips}>
      {FORM_PRESETS.map((preset) => (
        <Chip
          key={preset.kind}
          label={preset.title || 'Custom'}
          isSelected={preset === selectedPreset}
          onPress={() =>
            onChange({ kind: preset.kind, title: hasTypedTitle ? title : preset.title })
          }
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
