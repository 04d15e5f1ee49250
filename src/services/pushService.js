import { callDatabase } from './api';
import { readStored, removeStored, storageKey, writeStored } from './deviceStorage';
import { forgetDeviceToken } from './notifications';

const TOKEN_KEY = storageKey('pushToken');

export const PushService = {
  register: (token, platform) =>
    callDatabase('register_device', { p_token: token, p_platform: platform }),
  unregister: (token) => callDatabase('unregister_device', { p_token: token }),
};

export async function registerThisDevice({ data: token, type: platform }) {
  await writeStored(TOKEN_KEY, token);
  await PushService.register(token, platform);
}

/** If the server cannot be told, the phone gives the token up, so that it stops ringing. */
export async function unregisterThisDevice() {
  const token = await readStored(TOKEN_KEY);
  if (!token) return;
  await PushService.unregister(token).catch(() => void forgetDeviceToken());
  await removeStored(TOKEN_KEY);
}
