import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { FloatingTabBar } from '../components/FloatingTabBar/FloatingTabBar';
import { useAppSelector } from '../redux/hooks';
import { CaregiverHomeScreen } from '../screens/CaregiverHome/CaregiverHomeScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { selectUnreadBadge } from '../screens/Messages/unreadBadge';
import { TeamScreen } from '../screens/Team/TeamScreen';
import type { TabParams } from './stack';

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function CaregiverTabs(): ReactNode {
  const unreadBadge = useAppSelector(selectUnreadBadge);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Home"
        getComponent={() => CaregiverHomeScreen}
        options={createTabOptions(House)}
      />
      <Tabs.Screen
        name="Library"
        getComponent={() => LibraryScreen}
        options={createTabOptions(LayoutGrid)}
      />
      <Tabs.Screen
        name="Team"
        getComponent={() => TeamScreen}
        options={createTabOptions(Users)}
      />
      <Tabs.Screen
        name="Reports"
        getComponent={() => ReportsScreen}
        options={createTabOptions(ChartColumn)}
      />
      <Tabs.Screen
        name="Messages"
        getComponent={() => MessagesScreen}
        options={{
          ...createTabOptions(MessageCircle),
          tabBarBadge: unreadBadge,
        }}
      />
    </Tabs.Navigator>
  );
}
