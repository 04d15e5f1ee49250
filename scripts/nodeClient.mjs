import { createClient } from '@supabase/supabase-js';

export function createNodeClient(url, key) {
  return createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Realtime is unused, and Node 20 has no WebSocket for it to find.
    realtime: { transport: class {} },
  });
}
