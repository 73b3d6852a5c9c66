import { createStackNavigator } from '@react-navigation/stack';
import { FirstChildScreen } from '../screens/onboarding/FirstChildScreen.js';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

export function OnboardingNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="FirstChild" component={FirstChildScreen} />
    </Stack.Navigator>
  );
}
