// A browser has no device token. It hears of new tasks by polling.
export const notificationPermission = async () => 'unsupported';
export const askToNotify = async () => {};
export const deviceToken = async () => null;
export const forgetDeviceToken = async () => {};
export const watchNotificationTaps = () => () => {};
