import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** One of granted, denied, undetermined or unsupported. */
export const notificationPermission = async () =>
  (await Notifications.getPermissionsAsync()).status;

export async function askToNotify() {
  if (Platform.OS === 'android') {
    // Android 13 shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('tasks', {
      name: 'Tasks',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Resolves to {type, data}, or to null without permission. Throws on a build without push. */
export async function deviceToken() {
  const isAllowed = (await notificationPermission()) === 'granted';
  return isAllowed ? Notifications.getDevicePushTokenAsync() : null;
}

/** On Android this needs a connection. */
export const forgetDeviceToken = () => Notifications.unregisterForNotificationsAsync();

/** Includes the tap that launched the app. */
export function watchNotificationTaps(listener) {
  const answer = () => {
    Notifications.clearLastNotificationResponse();
    listener();
  };
  if (Notifications.getLastNotificationResponse()) answer();

  const subscription = Notifications.addNotificationResponseReceivedListener(answer);
  return () => subscription.remove();
}
