// Stands in for an operator's push gateway. Usage: node dev/fakePushGateway.mjs HOST PORT
//   GET /messages   what was received
//   POST /mode      {"mode": "normal" | "slow" | "refusing", "token"?: only for this device}
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const SLOW_MS = 8000;
const messages = [];
const modes = new Map();

const routes = {
  'GET /messages': () => [200, messages],
  'POST /stop': () => process.exit(),

  async 'POST /mode'(request) {
    const { mode, token = '*' } = await json(request);
    modes.set(token, mode);
    return [200, { mode }];
  },

  async 'POST /push'(request) {
    const message = await json(request);
    const mode = modes.get(message.tokens[0].token) ?? modes.get('*');
    const record = { ...message, outcome: 'waiting' };
    messages.push(record);

    if (mode === 'slow') await sleep(SLOW_MS);
    record.outcome = mode === 'refusing' ? 'refused' : 'sent';
    return [mode === 'refusing' ? 503 : 200, {}];
  },
};

const [host, port] = process.argv.slice(2);

createServer(async (request, response) => {
  const route = routes[`${request.method} ${request.url}`] ?? (() => [404, {}]);
  const [status, body] = await Promise.resolve(route(request)).catch(() => [400, {}]);
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}).listen(Number(port), host);
