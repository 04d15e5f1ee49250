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

const dropStoredToken = () => removeStored(TOKEN_KEY);

/** Stops the ringing where the server could not be told. A failure is left for the next call. */
export async function giveUpLeftoverToken() {
  if (await readStored(TOKEN_KEY)) await forgetDeviceToken().then(dropStoredToken, () => {});
}

export async function unregisterThisDevice() {
  const token = await readStored(TOKEN_KEY);
  if (!token) return;
  await PushService.unregister(token).then(dropStoredToken, () => void giveUpLeftoverToken());
}
