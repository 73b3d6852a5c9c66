import { createStackNavigator } from '@react-navigation/stack';
import { ExportScreen } from '../screens/transfer/ExportScreen.js';
import { ImportScreen } from '../screens/transfer/import/ImportScreen.js';
import { ReportScreen } from '../screens/transfer/ReportScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

export function TransferNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
