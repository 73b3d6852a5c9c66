import { createStackNavigator } from '@react-navigation/stack';
import { ChildFormScreen } from '../screens/children/ChildFormScreen.js';
import { AboutScreen } from '../screens/information/AboutScreen.js';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SettingsList" component={SettingsScreen} />
      <Stack.Screen name="EditChild" component={ChildFormScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
