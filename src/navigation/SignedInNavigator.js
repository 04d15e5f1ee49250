import { useEffect } from 'react';
import { Platform } from 'react-native';
import DialogHost from '../components/DialogHost';
import NoticeHost from '../components/NoticeHost';
import { CacheProvider } from '../context/CacheContext';
import { LiveProvider } from '../context/LiveContext';
import { NoticeProvider } from '../context/NoticeContext';
import { ProfileProvider } from '../context/ProfileContext';
import { QueueProvider } from '../context/QueueContext';
import { useProfileQuery } from '../hooks/useProfileQuery';
import FirstPasswordScreen from '../screens/FirstPasswordScreen';
import OpeningScreen from '../screens/OpeningScreen';
import AppNavigator from './AppNavigator';

// The next user starts at Home, not at the address where this one left off.
function forgetAddress() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}

function WithProfile() {
  const query = useProfileQuery();
  if (!query.data) return <OpeningScreen query={query} />;
  if (query.data.user.must_change_password) return <FirstPasswordScreen />;

  return (
    <ProfileProvider profile={query.data}>
      <NoticeProvider>
        <QueueProvider>
          <LiveProvider>
            <AppNavigator />
          </LiveProvider>
        </QueueProvider>
        <NoticeHost />
        <DialogHost />
      </NoticeProvider>
    </ProfileProvider>
  );
}

export default function SignedInNavigator() {
  useEffect(() => forgetAddress, []);
  return (
    <CacheProvider>
      <WithProfile />
    </CacheProvider>
  );
}
