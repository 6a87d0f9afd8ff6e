import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { SnackbarSlot } from '@/components/SnackbarSlot';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { useReminderPresses } from '@/screens/reminders/useReminderPresses';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** The layout of a tab that is not framed by `TabScreen`, which has a slot. */
function renderWithSnackbar({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {children}
      <SnackbarSlot />
    </>
  );
}

export function MainTabs(): ReactElement {
  useReminderPresses();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        layout={renderWithSnackbar}
      />
    </Tabs.Navigator>
  );
}
