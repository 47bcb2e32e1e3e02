import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/TabBar';
import { useUnreadMessageCount } from '../hooks/useUnreadCounts';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DonateScreen } from '../screens/donate/DonateScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Donate" component={DonateScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount || undefined }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
};
