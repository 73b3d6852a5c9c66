import { createStackNavigator } from '@react-navigation/stack';
import { useAppStore } from '../hooks/useAppStore.js';
import { AccountPrompts } from '../screens/account/AccountPrompts.js';
import { ChildFormScreen } from '../screens/children/ChildFormScreen.js';
import { QuarantineDialog } from '../screens/errors/QuarantineDialog.js';
import { PrivacyScreen } from '../screens/information/PrivacyScreen.js';
import { TermsScreen } from '../screens/information/TermsScreen.js';
import { DoctorScreen } from '../screens/information/DoctorScreen.js';
import { LogEntryScreen } from '../screens/log/LogEntryScreen.js';
import { SoundSafetyNote } from '../screens/sounds/SoundSafetyNote.js';
import { PaywallScreen } from '../screens/subscription/PaywallScreen.js';
import { AccountNavigator } from './AccountNavigator.js';
import { CryNavigator } from './CryNavigator.js';
import { MainNavigator } from './MainNavigator.js';
import { MilestoneNavigator } from './MilestoneNavigator.js';
import { OnboardingNavigator } from './OnboardingNavigator.js';
import { SettingsNavigator } from './SettingsNavigator.js';
import { TransferNavigator } from './TransferNavigator.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

// Sheet draws its own backdrop and animates itself.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false,
};

export function RootNavigator() {
  const screenOptions = useStackOptions();
  const hasChild = useAppStore('childStore', (state) => state.children.length > 0);

  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasChild ? (
          <Stack.Group>
            <Stack.Screen name="Main" component={MainNavigator} />
            <Stack.Screen name="LogEntry" component={LogEntryScreen} options={SHEET_OPTIONS} />
            <Stack.Screen name="Cry" component={CryNavigator} />
            <Stack.Screen name="Milestone" component={MilestoneNavigator} />
            <Stack.Screen name="Transfer" component={TransferNavigator} />
            <Stack.Screen name="Settings" component={SettingsNavigator} />
            <Stack.Screen name="AddChild" component={ChildFormScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingNavigator} />
        )}
        {/* These close when the first child arrives or the last one is removed. */}
        <Stack.Group navigationKey={String(hasChild)}>
          <Stack.Screen name="Account" component={AccountNavigator} />
          <Stack.Screen name="Doctor" component={DoctorScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <AccountPrompts />
      <SoundSafetyNote />
      <QuarantineDialog />
    </>
  );
}
