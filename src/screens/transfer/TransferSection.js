import { useNavigation } from '@react-navigation/native';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';

const ROWS = [
  {
    screen: 'Report',
    icon: 'file-document-outline',
    accent: 'primary',
    title: 'Report for the doctor',
    subtitle: 'A PDF of the last 7, 14 or 30 days',
  },
  {
    screen: 'Import',
    icon: 'tray-arrow-down',
    accent: 'diaper',
    title: 'Import a log',
    subtitle: 'Your history from another app',
  },
  {
    screen: 'Export',
    icon: 'tray-arrow-up',
    accent: 'sleep',
    title: 'Export the log',
    subtitle: 'Every entry, for a spreadsheet',
  },
];

export function TransferSection() {
  const navigation = useNavigation();

  return (
    <SettingsGroup title="Your data">
      {ROWS.map(({ screen, ...rowProps }) => (
        <SettingsRow
          key={screen}
          {...rowProps}
          onPress={() => navigation.navigate('Transfer', { screen })}
        />
      ))}
    </SettingsGroup>
  );
}
