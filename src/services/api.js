// Every signed-in call passes through here, and fails only with an AppError.
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { AppError, isRefusal, offlineError, serverError } from '../utils/errors';
import { createStore } from '../utils/store';
import { hasLink, isReachable } from './connection';
import { expireSession, isActiveAccount } from './session';
import { supabase } from './supabase';
import { withTimeLimit } from './timeLimit';

const GATEWAY_FAULTS = [502, 503, 504];

/** The last "not allowed", which may mean that the user's role or standing has changed. */
export const lastDenial = createStore(null);

async function checkSession(asking) {
  const { data, error } = await withTimeLimit(asking);
  if (isAuthRetryableFetchError(error)) throw offlineError();
  if (isActiveAccount(data.session?.user.id)) return;

  await expireSession();
  throw new AppError('Your session had ended, so this was not sent. Try again.');
}

function toError({ error, status }) {
  if (isRefusal(error)) return new AppError(error.message, { code: error.code, field: error.hint });
  if (!status || GATEWAY_FAULTS.includes(status)) return offlineError();
  return serverError();
}

/** `send` makes one SDK call and resolves to {data, error, status}. */
export async function callServer(send, limitMs) {
  try {
    if (!hasLink.get()) throw offlineError();
    await checkSession(supabase.auth.getSession());

    let reply = await withTimeLimit(send(), limitMs);
    if (reply.status === 401) {
      // A phone with a slow clock still believes in a token that has expired.
      await checkSession(supabase.auth.refreshSession());
      reply = await withTimeLimit(send(), limitMs);
    }
    if (reply.error) throw toError(reply);

    isReachable.set(hasLink.get());
    return reply.data;
  } catch (error) {
    if (error.code === 'offline') isReachable.set(false);
    if (error.code === 'PT403') lastDenial.set(error);
    throw error instanceof AppError ? error : serverError();
  }
}

export const callDatabase = (name, args) => callServer(() => supabase.rpc(name, args));

export function callFunction(name, body) {
  return callServer(async () => {
    const { data, error, response } = await supabase.functions.invoke(name, { body });
    // A Wi-Fi sign-in page answers 200 with text.
    if (!error) return typeof data === 'object' ? { data } : { error: offlineError() };
    return { status: response?.status, error: (await response?.json().catch(() => null)) ?? error };
  });
}
