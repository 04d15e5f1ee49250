// Who is using this device. It is kept apart from the SDK's session, which reads as missing while
// an expired token cannot be refreshed, because being offline must not sign anyone out.
import { createStore } from '../utils/store';
import { readStored, removeStored, storageKey, storedKeys, writeStored } from './deviceStorage';

const ACCOUNT_KEY = storageKey('account');
const EXPIRED = 'Your session has ended. Sign in again to carry on where you were.';

/** status is starting, signedOut, locked, active, or expired (until the same user signs in). */
export const session = createStore({ status: 'starting' });

/** For data that goes when its user signs out or someone else signs in. */
export const sessionKey = (accountId, name) => storageKey('session', accountId, name);

export function isActiveAccount(accountId) {
  const { status, account } = session.get();
  return status === 'active' && account.id === accountId;
}

async function clearSessionData(exceptAccountId) {
  const keys = await storedKeys(storageKey('session'));
  const kept = sessionKey(exceptAccountId, '');
  await Promise.all(keys.filter((key) => !key.startsWith(kept)).map(removeStored));
}

function enter(status, account, notice) {
  session.set({ status, account, email: account.email, notice });
  return writeStored(ACCOUNT_KEY, account);
}

export async function restoreSession() {
  const account = await readStored(ACCOUNT_KEY);
  if (!account?.id) await closeSession();
  else if (account.hasExpired) await enter('expired', account, EXPIRED);
  else await enter(account.isLockOn ? 'locked' : 'active', account);
}

export async function openSession({ id, email }) {
  const { account: before } = session.get();
  const isLockOn = before?.id === id ? before.isLockOn : undefined;
  await Promise.all([enter('active', { id, email, isLockOn }), clearSessionData(id)]);
}

export async function expireSession() {
  const { status, account } = session.get();
  if (status === 'active') await enter('expired', { ...account, hasExpired: true }, EXPIRED);
}

export async function closeSession(notice) {
  session.set({ status: 'signedOut', notice, email: notice && session.get().email });
  await removeStored(ACCOUNT_KEY);
  await clearSessionData();
}

export const unlockSession = () => enter('active', session.get().account);
export const setLock = (isLockOn) => enter('active', { ...session.get().account, isLockOn });
