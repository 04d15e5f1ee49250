// Local Supabase and the fake push gateway, shared by the demo, the tests and the benchmark.
// Whichever of them leaves last stops what any of them started.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { isAlive, withLock } from './lock.mjs';
import { answers, readStatus, supabase, SUPABASE_PORT } from './supabaseCli.mjs';

const STATE_FILE = path.join(tmpdir(), `hamperline-stack-${SUPABASE_PORT}.json`);
const GATEWAY_PORT = SUPABASE_PORT + 19;
const GATEWAY_URL = `http://127.0.0.1:${GATEWAY_PORT}`;

function withState(work) {
  return withLock(`${STATE_FILE}.lock`, async () => {
    const state = existsSync(STATE_FILE) ? JSON.parse(readFileSync(STATE_FILE, 'utf8')) : {};
    state.userPids = (state.userPids ?? []).filter((pid) => pid !== process.pid && isAlive(pid));
    try {
      return await work(state);
    } finally {
      writeFileSync(STATE_FILE, JSON.stringify(state));
    }
  });
}

function fileHashes(folder) {
  const files = readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());
  const hash = (file) => createHash('sha256').update(readFileSync(file)).digest('hex');
  return Object.fromEntries(files.map((file) => [file, hash(file)]));
}

async function waitUntil(isReady, what) {
  for (let tries = 0; tries < 600; tries += 1) {
    if (await isReady()) return;
    await sleep(200);
  }
  throw new Error(`${what} did not start within two minutes.`);
}

async function startSupabase() {
  await supabase(['start']);
  const preflight = { method: 'OPTIONS' };
  await waitUntil(() => answers('/functions/v1/live-updates', preflight), 'The Edge Functions');

  // The first read finishes setting up, and requests that arrive beside it can fail.
  const headers = { apikey: (await readStatus()).SECRET_KEY };
  await waitUntil(() => answers('/rest/v1/businesses?limit=1', { headers }), 'The data API');
}

async function migrate(state) {
  const current = fileHashes('supabase/migrations');
  if (isDeepStrictEqual(state.migrations, current)) return;

  const wasEdited = Object.entries(state.migrations ?? {}).some(
    ([file, hash]) => current[file] !== hash,
  );
  if (wasEdited) console.log('An applied migration was edited, so the local database is rebuilt.');
  await supabase(wasEdited ? ['db', 'reset'] : ['migration', 'up']);
  await startSupabase();
  state.migrations = current;
}

// Functions and their settings are read at start, so a change to either needs a restart.
async function loadFunctions(state) {
  const host = state.inDocker ? 'host.docker.internal' : '127.0.0.1';
  writeFileSync(
    'supabase/functions/.env',
    `PUSH_GATEWAY_URL=http://${host}:${GATEWAY_PORT}/push\n`,
  );

  const current = fileHashes('supabase/functions');
  const isRunning = await answers('/auth/v1/health');
  if (isRunning && isDeepStrictEqual(state.functions, current)) return;

  console.log('Starting local Supabase…');
  if (isRunning) await supabase(['stop']);
  else state.startedSupabase = true;
  await startSupabase();
  state.functions = current;
}

async function startGateway(state) {
  const isListening = () => fetch(`${GATEWAY_URL}/messages`).then(Boolean, () => false);
  if (await isListening()) return;

  // On Linux a container reaches the host through a bridge, not through loopback.
  const host = state.inDocker && process.platform === 'linux' ? '0.0.0.0' : '127.0.0.1';
  const args = ['dev/fakePushGateway.mjs', host, GATEWAY_PORT];
  spawn(process.execPath, args, { detached: true, stdio: 'ignore' }).unref();
  await waitUntil(isListening, 'The fake push gateway');
}

function leaveStack() {
  return withState(async (state) => {
    if (state.userPids.length > 0) return;
    await fetch(`${GATEWAY_URL}/stop`, { method: 'POST' }).catch(() => {});
    if (state.startedSupabase) await supabase(['stop']);
    state.startedSupabase = false;
  });
}

/** Brings the stack up to date and returns its addresses and keys. */
export function joinStack(cleanUp) {
  cleanUp(leaveStack);
  return withState(async (state) => {
    state.userPids.push(process.pid);
    await loadFunctions(state);

    const status = await readStatus();
    state.inDocker = 'MAILPIT_URL' in status;
    await loadFunctions(state);
    await migrate(state);
    await startGateway(state);
    return { ...status, GATEWAY_URL };
  });
}

/** Stops Supabase for the length of `work`. Returns false if someone else started it or uses it. */
export function withSupabaseStopped(work) {
  return withState(async (state) => {
    if (!state.startedSupabase || state.userPids.length > 1) return false;
    await supabase(['stop']);
    await work().finally(startSupabase);
    return true;
  });
}
