import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CrashGuard from '../components/CrashGuard';
import Icon from '../components/Icon';
import { useProfile } from '../context/ProfileContext';
import { useMyTasks } from '../hooks/useMyTasks';
import { colors, webFont } from '../theme';
import { tabsFor } from './routes';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 56;
const FONT = { fontFamily: Platform.select({ web: webFont }), fontSize: 11 };

export default function HomeTabNavigator() {
  const { user, manages } = useProfile();
  const { count } = useMyTasks();
  const { bottom } = useSafeAreaInsets();
  const tabWithTasks = manages ? 'More' : 'MyTasks';

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: FONT,
        tabBarBadgeStyle: { ...FONT, end: -10, backgroundColor: colors.primary },
      }}
    >
      {tabsFor(user.role).map(({ name, component, icon, title = name }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={21} />,
            tabBarBadge: name === tabWithTasks && count > 0 ? count : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
