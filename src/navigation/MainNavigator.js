import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatScreen } from '../screens/chat/ChatScreen.js';
import { DayScreen } from '../screens/day/DayScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { MilestonesScreen } from '../screens/milestones/MilestonesScreen.js';
import { SoundsScreen } from '../screens/sounds/SoundsScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function MainNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Day" component={DayScreen} />
      <Tab.Screen name="Sounds" component={SoundsScreen} />
      <Tab.Screen name="Ask" component={ChatScreen} />
      <Tab.Screen name="Milestones" component={MilestonesScreen} />
    </Tab.Navigator>
  );
}
