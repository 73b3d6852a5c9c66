import { createStackNavigator } from '@react-navigation/stack';
import { MilestoneDetailScreen } from '../screens/milestones/MilestoneDetailScreen.js';
import { MilestoneFormScreen } from '../screens/milestones/MilestoneFormScreen.js';
import { MilestoneShareScreen } from '../screens/milestones/share/MilestoneShareScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

export function MilestoneNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="MilestoneDetail" component={MilestoneDetailScreen} />
      <Stack.Screen name="MilestoneForm" component={MilestoneFormScreen} />
      <Stack.Screen name="MilestoneShare" component={MilestoneShareScreen} />
    </Stack.Navigator>
  );
}
