import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/context/appearance-context';
import { AvailabilityScreen } from '@/screens/availability-screen';
import { CalendarScreen } from '@/screens/calendar-screen';
import { ContactsScreen } from '@/screens/contacts-screen';
import { DashboardScreen } from '@/screens/dashboard-screen';
import { MeetingsScreen } from '@/screens/meetings-screen';
import { sizes, spacing } from '@/styles/tokens';
import type { TabRoutes } from '@/types/routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isRail = useWindowDimensions().width >= sizes.railBreakpoint;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name}`),
        headerShown: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
        sceneStyle: isRail && { paddingBottom: Math.max(insets.bottom, spacing.md) },
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Availability" component={AvailabilityScreen} />
      <Tab.Screen name="Meetings" component={MeetingsScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
    </Tab.Navigator>
  );
}
