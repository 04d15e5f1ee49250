import ActionButton from '../components/ActionButton';
import { Hint } from '../components/AppText';
import Card from '../components/Card';
import { SettingSwitch } from '../components/forms/SwitchRow';
import Page from '../components/Page';
import Screen from '../components/Screen';
import { useProfile } from '../context/ProfileContext';
import { useNotificationPermission } from '../hooks/usePush';
import { useWrite } from '../hooks/useWrite';
import { openSettings } from '../services/otherApps';
import { updateProfile } from '../services/profileService';

export default function NotificationsScreen() {
  const { user } = useProfile();
  const permission = useNotificationPermission();
  const setPush = useWrite((isOn) => updateProfile({ push_enabled: isOn }), 'profile');

  return (
    <Screen title="Notifications">
      <Page>
        <Card>
          <SettingSwitch
            label="New task alerts"
            hint="Notify my phone when I am given a task."
            isOn={user.push_enabled}
            onChange={setPush}
          />
          {permission === 'unsupported' && (
            <Hint>Alerts go to the phone app, not to a browser.</Hint>
          )}
          {permission === 'denied' && (
            <>
              <Hint color="warning">This phone does not allow notifications from Hamperline.</Hint>
              <ActionButton label="Open settings" onPress={openSettings} />
            </>
          )}
        </Card>
        <Hint>
          While the app is open, a new task always shows a notice, and appears in My Tasks and
          Activity.
        </Hint>
      </Page>
    </Screen>
  );
}
