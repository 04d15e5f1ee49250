import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './src/context/SessionContext';
import RootNavigator from './src/navigation/RootNavigator';
import MissingSettingsScreen from './src/screens/MissingSettingsScreen';
import { isConfigured } from './src/services/settings';

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {isConfigured ? (
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      ) : (
        <MissingSettingsScreen />
      )}
    </SafeAreaProvider>
  );
}
