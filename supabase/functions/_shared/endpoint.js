import { asCaller } from './database.js';
import { refusal } from './refusal.mjs';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, *',
  'Access-Control-Allow-Methods': 'POST',
  // Without this a browser would ask again before almost every poll.
  'Access-Control-Max-Age': '7200',
};

function reply(body, status = 200) {
  return Response.json(body, { status, headers: CORS_HEADERS });
}

function replyToError(error) {
  const { message, hint } = error;
  const code = String(error.code);
  if (/^PT\d{3}$/.test(code)) return reply({ code, message, hint }, Number(code.slice(2)));
  if (error.status === 401) return reply({ message: 'Sign in again.' }, 401);
  // Postgres's class 22 is a value of the wrong form, such as an id that is no uuid.
  if (code.startsWith('22')) return replyToError(refusal(422, 'A value could not be read.'));

  console.error(error);
  return reply({ message: 'The server could not finish this. Try again.' }, 500);
}

async function readBody(request) {
  const body = await request.json().catch(() => null);
  if (body?.constructor !== Object) throw refusal(422, 'Send a JSON object.');
  return body;
}

/** Wraps `handle(body, callAsUser)` with CORS, JSON and the mapping of refusals to statuses. */
export function endpoint(handle) {
  return async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { headers: CORS_HEADERS });
    if (request.method !== 'POST') return reply({ message: 'Use POST.' }, 405);
    if (!request.headers.has('Authorization')) return replyToError({ status: 401 });

    try {
      return reply(await handle(await readBody(request), asCaller(request)));
    } catch (error) {
      return replyToError(error);
    }
  };
}
