import { createStackNavigator } from '@react-navigation/stack';
import { renderWithChildGuard } from '../components/ChildGuard.js';
import { MilestoneDetailScreen } from '../screens/milestones/MilestoneDetailScreen.js';
import { MilestoneFormScreen } from '../screens/milestones/MilestoneFormScreen.js';
import { MilestoneShareScreen } from '../screens/milestones/share/MilestoneShareScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

/** Every route takes `childId`. MilestoneDetail and MilestoneShare also take `milestoneId`. */
export function MilestoneNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderWithChildGuard}>
      <Stack.Screen name="MilestoneDetail" component={MilestoneDetailScreen} />
      <Stack.Screen name="MilestoneForm" component={MilestoneFormScreen} />
      <Stack.Screen name="MilestoneShare" component={MilestoneShareScreen} />
    </Stack.Navigator>
  );
}
