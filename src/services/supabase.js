import { createClient } from '@supabase/supabase-js';
import { secureStorage } from './secureStorage';
import { isConfigured, supabaseKey, supabaseUrl } from './settings';
import { fetchWithTimeLimit } from './timeLimit';

const OPTIONS = {
  // startAuth turns token refresh on while the app is in front and has a link.
  auth: { storage: secureStorage, autoRefreshToken: false, detectSessionInUrl: false },
  db: { retry: false },
  global: { fetch: fetchWithTimeLimit },
  // Realtime is unused, so the SDK need not look for a WebSocket.
  realtime: { transport: class {} },
};

export const supabase = isConfigured ? createClient(supabaseUrl, supabaseKey, OPTIONS) : null;
