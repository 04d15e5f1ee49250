import { dataOf, serviceClient } from './database.js';
import { isSafeAddress } from './transport.mjs';

const GATEWAY_TIME_LIMIT_MS = 10_000;

async function devicesOf(userId) {
  const [user, devices] = await Promise.all([
    serviceClient.from('users').select('push_enabled').eq('id', userId).single().then(dataOf),
    serviceClient.from('device_tokens').select('token,platform').eq('user_id', userId).then(dataOf),
  ]);
  return user.push_enabled ? devices : [];
}

export const PushService = {
  async send(userId, title, body) {
    const gateway = Deno.env.get('PUSH_GATEWAY_URL');
    if (!gateway) return;
    if (!isSafeAddress(gateway)) {
      throw new Error('PUSH_GATEWAY_URL must use https outside the local network.');
    }

    const tokens = await devicesOf(userId);
    if (tokens.length === 0) return;

    const secret = Deno.env.get('PUSH_GATEWAY_SECRET');
    const response = await fetch(gateway, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(secret && { Authorization: `Bearer ${secret}` }),
      },
      body: JSON.stringify({ tokens, title, body }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIME_LIMIT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The push gateway answered ${response.status}.`);
  },
};
