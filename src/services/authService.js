import { AppError } from '../utils/errors';
import { MINUTE } from '../utils/time';
import { createTurns } from '../utils/turns';
import { callDatabase } from './api';
import { callAuth, DEACTIVATED, TOO_MANY_TRIES } from './authErrors';
import { watchReadiness } from './connection';
import { giveUpLeftoverToken, unregisterThisDevice } from './pushService';
import { closeSession, expireSession, openSession, restoreSession, session } from './session';
import { supabase } from './supabase';
import { withTimeLimit } from './timeLimit';

// Offline, the SDK can take a while to sign out, and must not take the next user's session with it.
const inTurn = createTurns();
const dropTokens = () => inTurn(() => supabase.auth.signOut({ scope: 'local' }));

function checkPassword(email, password) {
  return withTimeLimit(
    inTurn(() => callAuth(supabase.auth.signInWithPassword({ email, password }))),
  );
}

const setPassword = (password) => withTimeLimit(callAuth(supabase.auth.updateUser({ password })));

// An earlier try may have set this very password and then lost its reply.
function setPasswordOnce(password) {
  return setPassword(password).catch((error) => {
    if (error.code !== 'same_password') throw error;
  });
}

export function startAuth() {
  const isSignedOut = () => session.get().status === 'signedOut';
  restoreSession().then(() => isSignedOut() && Promise.all([dropTokens(), giveUpLeftoverToken()]));

  const { data } = supabase.auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') expireSession();
  });
  const stopWatching = watchReadiness((isReady) => {
    if (isReady && isSignedOut()) giveUpLeftoverToken();
    return isReady ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh();
  });

  return () => {
    data.subscription.unsubscribe();
    stopWatching();
    supabase.auth.stopAutoRefresh();
  };
}

export async function signIn(email, password) {
  try {
    await openSession((await checkPassword(email, password)).user);
  } catch (error) {
    if (error.code !== 'user_banned' || email !== session.get().account?.email) throw error;
    // A ban first shows as an expired session, which had kept this user's cache.
    await signOut(DEACTIVATED);
  }
}

export async function signOut(notice) {
  await unregisterThisDevice();
  await closeSession(notice);
  dropTokens();
}

export async function setFirstPassword(password) {
  await setPasswordOnce(password);
  await callDatabase('finish_password_change');
}

export async function changePassword(current, password) {
  await checkPassword(session.get().email, current).catch((error) => {
    if (error.code !== 'invalid_credentials') throw error;
    throw new AppError('That is not your current password.', { field: 'current' });
  });
  await setPassword(password);
}

export const sendCodeMail = (email) => callAuth(supabase.auth.resetPasswordForEmail(email));

const codeAskedAt = new Map();

/**
 * Auth limits mail only to addresses that have an account, so its refusal would give one away.
 * That is hidden, and the same wait is kept here for every address alike.
 */
export async function requestCode(email) {
  if (Date.now() - codeAskedAt.get(email) < MINUTE) throw new AppError(TOO_MANY_TRIES);
  await sendCodeMail(email).catch((error) => {
    if (error.code !== 'over_email_send_rate_limit') throw error;
  });
  codeAskedAt.set(email, Date.now());
}

/** The code signs the SDK in, but the app stays shut until finishReset has set a password. */
export async function redeemCode(email, token) {
  const asking = () => callAuth(supabase.auth.verifyOtp({ email, token, type: 'recovery' }));
  return (await inTurn(asking)).user;
}

export async function finishReset(user, password) {
  await setPasswordOnce(password);
  // If this fails, an invited user is simply asked for their password once more.
  await supabase.rpc('finish_password_change');
  await openSession(user);
}
