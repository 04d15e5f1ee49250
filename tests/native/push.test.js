import { randomUUID } from 'node:crypto';
import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openLaundry } from '../support/laundry';
import { sql } from '../support/stack';
import { openTab, press, sees, setConnected, signInOnNewPhone } from './support/app';

let manager, staff;
beforeEach(async () => {
  ({ manager, staff } = await openLaundry());
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

const tokens = () => sql('select token, platform from device_tokens where user_id = $1', staff.id);

test("the phone's token is registered at sign-in and goes at sign-out", async () => {
  const token = randomUUID();
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: token });
  await signInOnNewPhone(staff);

  await waitFor(async () => expect(await tokens()).toEqual([{ token, platform: Platform.OS }]));
  const channels = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(channels);

  await openTab('More');
  await press('Sign out');
  await sees('Forgot password?');
  expect(await tokens()).toEqual([]);
});

test('after a sign-out with no connection, the token is given up once there is one', async () => {
  const { getDevicePushTokenAsync, unregisterForNotificationsAsync: giveUp } = Notifications;
  getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: randomUUID() });
  await signInOnNewPhone(staff);
  await waitFor(async () => expect(await tokens()).toHaveLength(1));

  giveUp.mockRejectedValueOnce(new Error('No network'));
  await setConnected(false);
  await openTab('More');
  await press('Sign out');
  await sees('Forgot password?');
  expect(giveUp).toHaveBeenCalledTimes(1);

  await setConnected(true);
  await waitFor(() => expect(giveUp).toHaveBeenCalledTimes(2));
});

test('a build that can get no token still works, and hears of a task by polling', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push in this build'));
  await signInOnNewPhone(staff);
  await sees('No tasks for you');

  await manager.assign(await manager.create(), staff);
  expect(await sees('New wash task for B1-000001')).toBeOnTheScreen();
});

test('with notifications refused, settings are offered and the activity feed works', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await manager.assign(await manager.create(), staff);
  await signInOnNewPhone(staff);

  await openTab('More');
  await press('Notifications');
  await sees('Open settings');
  await press('Back');
  await press('Activity');
  await sees(/Max Manager assigned the wash task/);
  expect(await tokens()).toEqual([]);
});

test('a tap on a notification opens My Tasks', async () => {
  await signInOnNewPhone(manager);
  await act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]());
  expect(await sees('No tasks for you')).toBeOnTheScreen();
});
