import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { TextKey } from '@tikir/core/text/translate';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../contexts/workspace';
import { useAlertAnswers } from '../hooks/useAlertAnswers';
import { useT } from '../hooks/useStore';
import { EmployeeHomeScreen } from '../screens/home/EmployeeHomeScreen';
import { ManagerHomeScreen } from '../screens/home/ManagerHomeScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { MyTasksScreen } from '../screens/instances/MyTasksScreen';
import { TeamTasksScreen } from '../screens/instances/TeamTasksScreen';
import { MyLeaveScreen } from '../screens/leave/MyLeaveScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { TimeScreen } from '../screens/shifts/TimeScreen';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';
import { WorkspaceHeader } from './WorkspaceHeader';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

export function Tabs(): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { workspace, isManager } = useWorkspace();
  const keepsHours = !workspace.forClients;
  const { bottom } = useSafeAreaInsets();
  useAlertAnswers();

  const tab = (title: TextKey, Drawing: LucideIcon): BottomTabNavigationOptions => ({
    title: t(title),
    tabBarAccessibilityLabel: t(title),
    tabBarIcon: ({ color }) => <Drawing color={color} size={24} />,
  });
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        header: () => <WorkspaceHeader />,
        tabBarInactiveTintColor: theme.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12,
          fontWeight: '500',
          marginHorizontal: -5,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={isManager ? ManagerHomeScreen : EmployeeHomeScreen}
        options={tab('home.home', House)}
      />
      <Tab.Screen
        name="Tasks"
        component={isManager ? TeamTasksScreen : MyTasksScreen}
        options={tab('home.tasks', ListChecks)}
        listeners={({ navigation, route }) => ({
          // The tab opens every task, though a link may have narrowed it last time.
          tabPress: (event) => {
            if (route.params?.list === undefined) return;
            event.preventDefault();
            navigation.navigate('Tasks', {});
          },
        })}
      />
      {keepsHours && (
        <Tab.Screen name="Time" component={TimeScreen} options={tab('home.time', Clock)} />
      )}
      {isManager && (
        <Tab.Screen name="Team" component={MembersScreen} options={tab('home.team', Users)} />
      )}
      {!isManager && keepsHours && (
        <Tab.Screen name="Leave" component={MyLeaveScreen} options={tab('home.leave', TreePalm)} />
      )}
      <Tab.Screen name="More" component={MoreScreen} options={tab('home.more', Menu)} />
    </Tab.Navigator>
  );
}
