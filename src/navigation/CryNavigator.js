import { createStackNavigator } from '@react-navigation/stack';
import { renderWithChildGuard } from '../components/ChildGuard.js';
import { CryHistoryScreen } from '../screens/cry/CryHistoryScreen.js';
import { CryListenScreen } from '../screens/cry/CryListenScreen.js';
import { CryResultScreen } from '../screens/cry/CryResultScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

/** Every route takes `childId`. CryResult also takes `readId` and `isFromHistory`. */
export function CryNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderWithChildGuard}>
      <Stack.Screen name="CryListen" component={CryListenScreen} />
      <Stack.Screen name="CryResult" component={CryResultScreen} />
      <Stack.Screen name="CryHistory" component={CryHistoryScreen} />
    </Stack.Navigator>
  );
}
