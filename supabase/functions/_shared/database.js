import { createClient } from 'npm:@supabase/supabase-js@2.121.0';

function connect(keysSetting) {
  const key = JSON.parse(Deno.env.get(keysSetting)).default;
  return createClient(Deno.env.get('SUPABASE_URL'), key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

export const publicClient = connect('SUPABASE_PUBLISHABLE_KEYS');
export const serviceClient = connect('SUPABASE_SECRET_KEYS');

export function dataOf({ data, error, status }) {
  if (error) throw Object.assign(new Error(error.message), { status }, error);
  return data;
}

/** Runs database functions with the caller's own token, so that SQL decides what they may do. */
export function asCaller(request) {
  const authorization = request.headers.get('Authorization');
  return async (name, args) =>
    dataOf(await publicClient.rpc(name, args).setHeader('Authorization', authorization));
}
