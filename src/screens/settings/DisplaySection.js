import { StyleSheet, View } from 'react-native';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { SPACING } from '../../constants/theme.js';
import { useSettings } from './useSettings.js';

const VOLUME_OPTIONS = [
  { value: 'ml', label: 'ml' },
  { value: 'oz', label: 'oz' },
];
const TEMPERATURE_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];
const THEME_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
  { value: 'automatic', label: 'Automatic' },
];

export function DisplaySection() {
  const { settings, changeSettings } = useSettings();

  return (
    <SettingsGroup title="Display">
      <View style={styles.setting}>
        <SettingsRow
          icon="ruler"
          accent="pumping"
          title="Units"
          subtitle="For bottles and temperatures"
        />
        <View style={styles.units}>
          <ChoiceButtons
            label="Volume unit"
            options={VOLUME_OPTIONS}
            value={settings.unitVolume}
            onChange={(unitVolume) => changeSettings({ unitVolume })}
            style={styles.unit}
          />
          <ChoiceButtons
            label="Temperature unit"
            options={TEMPERATURE_OPTIONS}
            value={settings.unitTemp}
            onChange={(unitTemp) => changeSettings({ unitTemp })}
            style={styles.unit}
          />
        </View>
      </View>
      <View style={styles.setting}>
        <SettingsRow
          icon="theme-light-dark"
          accent="sleep"
          title="Theme"
          subtitle="Automatic follows your phone"
        />
        <ChoiceButtons
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: SPACING.md },
  units: { flexDirection: 'row', gap: SPACING.xl },
  unit: { flex: 1 },
});
