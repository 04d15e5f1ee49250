// The fake push gateway, as the phone with one token sees it.
import { randomUUID } from 'node:crypto';
import { stack } from './stack';

export async function registerPhone(person, token = randomUUID()) {
  await person.rpc('register_device', { p_token: token, p_platform: 'android' });
  return {
    token,
    async pushes() {
      const messages = await (await fetch(`${stack.GATEWAY_URL}/messages`)).json();
      return messages.filter(({ tokens }) => tokens.some((device) => device.token === token));
    },
    setGateway: (mode) =>
      fetch(`${stack.GATEWAY_URL}/mode`, { method: 'POST', body: JSON.stringify({ mode, token }) }),
  };
}
