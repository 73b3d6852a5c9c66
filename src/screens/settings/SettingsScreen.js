import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { AccountSection } from '../account/AccountSection.js';
import { SubscriptionSection } from '../subscription/SubscriptionSection.js';
import { TransferSection } from '../transfer/TransferSection.js';
import { ChildrenSection } from './ChildrenSection.js';
import { DisplaySection } from './DisplaySection.js';
import { ReminderSection } from './ReminderSection.js';

export function SettingsScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ChildrenSection />
      <AccountSection />
      <ReminderSection />
      <DisplaySection />
      <SubscriptionSection />
      <TransferSection />
      <SettingsGroup title="Help and information">
        <SettingsRow
          icon="stethoscope"
          accent="temperature"
          title="When to call a doctor"
          onPress={() => navigation.navigate('Doctor')}
        />
        <SettingsRow
          icon="information-outline"
          title="About Fennlet"
          onPress={() => navigation.navigate('About')}
        />
        <SettingsRow
          icon="shield-lock-outline"
          accent="diaper"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="file-document-outline"
          accent="sleep"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="trash-can-outline"
          accent="error"
          title="Delete all data"
          titleColor="error"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </SettingsGroup>
    </Screen>
  );
}
