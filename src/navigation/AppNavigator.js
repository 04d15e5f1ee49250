import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useCallback } from 'react';
import CrashGuard from '../components/CrashGuard';
import { useProfile } from '../context/ProfileContext';
import { useBiometricOffer } from '../hooks/useBiometricLock';
import { useNewTaskNotice, useTaskOrdersSavedAhead } from '../hooks/useMyTasks';
import { usePush } from '../hooks/usePush';
import { colors } from '../theme';
import HomeTabNavigator from './HomeTabNavigator';
import { linkingFor, stackFor } from './routes';

const Stack = createStackNavigator();
// On the web a stack screen scrolls only if its card has a height.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.divider,
  },
};

/** What goes on whichever screen is showing. */
function Background({ navigation }) {
  const { manages } = useProfile();
  const openMyTasks = useCallback(() => {
    if (manages) navigation.navigate('OwnTasks');
    else navigation.navigate('Home', { screen: 'MyTasks' }, { pop: true });
  }, [manages, navigation]);

  usePush(openMyTasks);
  useNewTaskNotice(openMyTasks);
  useTaskOrdersSavedAhead();
  useBiometricOffer();
  return null;
}

export default function AppNavigator() {
  const { role } = useProfile().user;
  const navigation = useNavigationContainerRef();

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linkingFor(role)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      >
        <Stack.Screen name="Home" component={HomeTabNavigator} />
        {stackFor(role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Background navigation={navigation} />
    </NavigationContainer>
  );
}
