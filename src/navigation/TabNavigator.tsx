import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ConversationListScreen } from '@/screens/chats/ConversationListScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { AccountScreen } from '@/screens/profile/AccountScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    // Every tab loads at launch, so that it opens at once and offline.
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Chats" component={ConversationListScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
