import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ActionButton from '../components/ActionButton';
import { Caption, Hint } from '../components/AppText';
import Card from '../components/Card';
import { SettingSwitch } from '../components/forms/SwitchRow';
import { Divider } from '../components/Layout';
import LinkRow from '../components/LinkRow';
import Page from '../components/Page';
import Screen from '../components/Screen';
import { useProfile } from '../context/ProfileContext';
import { useBiometricLock } from '../hooks/useBiometricLock';
import { useMyTasks } from '../hooks/useMyTasks';
import { useSignOut } from '../hooks/useSignOut';
import { useWrite } from '../hooks/useWrite';
import { setTaskPhotoRule } from '../services/businessService';
import { appVersion } from '../services/settings';
import { joinWithDots } from '../utils/format';
import { ROLES } from '../utils/labels';

function RouteRow({ route, ...props }) {
  const navigation = useNavigation();
  return <LinkRow onPress={() => navigation.navigate(route)} {...props} />;
}

function BusinessCard() {
  const { business, isOwner, manages } = useProfile();
  const { count } = useMyTasks();
  const setPhotoRule = useWrite(setTaskPhotoRule, 'profile');

  return (
    <Card title={business.name}>
      <View>
        {manages && (
          <RouteRow
            route="OwnTasks"
            icon="check-square-o"
            label="My Tasks"
            value={count || undefined}
          />
        )}
        <RouteRow route="Activity" icon="bolt" label="Activity" />
        {isOwner && <RouteRow route="Branches" icon="building-o" label="Branches" />}
        {isOwner && <RouteRow route="PriceList" icon="tags" label="Price list" />}
        {isOwner && <Divider />}
      </View>
      {isOwner && (
        <SettingSwitch
          label="Require task photos"
          hint="Pickups and deliveries need a photo to be marked done."
          isOn={business.require_task_photo}
          onChange={setPhotoRule}
        />
      )}
    </Card>
  );
}

function AccountCard() {
  const { user } = useProfile();
  const lock = useBiometricLock();

  return (
    <Card title={user.name}>
      <Hint>{joinWithDots(ROLES[user.role].label, user.email)}</Hint>
      <View>
        <RouteRow route="Profile" icon="user-o" label="Profile" />
        <RouteRow route="ChangePassword" icon="key" label="Change password" />
        <RouteRow route="Notifications" icon="bell-o" label="Notifications" />
        <Divider />
      </View>
      {lock.isAvailable || lock.isOn ? (
        <SettingSwitch
          label="Biometric lock"
          hint="Ask for your face or fingerprint when the app starts."
          isOn={lock.isOn}
          onChange={lock.turn}
        />
      ) : (
        <Hint>Biometric lock needs a phone with face or fingerprint unlock set up.</Hint>
      )}
    </Card>
  );
}

export default function MoreScreen() {
  const signOut = useSignOut();
  return (
    <Screen title="More">
      <Page>
        <BusinessCard />
        <AccountCard />
        <ActionButton label="Sign out" onPress={signOut} />
        <Caption center>Hamperline {appVersion}</Caption>
      </Page>
    </Screen>
  );
}
