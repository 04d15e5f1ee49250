import { isSafeAddress } from '../supabase/functions/_shared/transport.mjs';

function isSecretKey(key) {
  const jwtClaims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return key.startsWith('sb_secret_') || jwtClaims.includes('service_role');
}

/** The settings that are built into the app. An unsafe one stops the build. */
export function readAppSettings(env) {
  const supabaseUrl = env.SUPABASE_URL?.trim() ?? '';
  const supabaseKey = env.SUPABASE_PUBLISHABLE_KEY?.trim() ?? '';

  if (supabaseUrl && !isSafeAddress(supabaseUrl)) {
    throw new Error(
      'SUPABASE_URL must start with https://. Plain http is allowed only on the local network.',
    );
  }
  if (isSecretKey(supabaseKey)) {
    throw new Error(
      'SUPABASE_PUBLISHABLE_KEY holds a secret key, which anyone could read out of the app. ' +
        'Use the publishable key.',
    );
  }
  return { supabaseUrl, supabaseKey };
}
