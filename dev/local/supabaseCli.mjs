import { findOnPath, run } from './shell.mjs';

const PINNED_CLI = 'supabase@3.5.0';

// Only some CLIs take --port, so it is passed only when asked for.
const customPort = process.env.HAMPERLINE_SUPABASE_PORT;
export const SUPABASE_PORT = Number(customPort ?? 54321);

async function command() {
  if (findOnPath('supabase')) return ['supabase'];
  await run(['docker', 'info'], { quiet: true }).catch(() => {
    throw new Error('Local Supabase runs in Docker, which is not installed or not running.');
  });
  return ['npx', '--yes', PINNED_CLI];
}

export async function supabase(args, { quiet = true } = {}) {
  const port = customPort ? ['--port', customPort] : [];
  return run([...(await command()), ...args, ...port], { quiet });
}

export async function readStatus() {
  return JSON.parse(await supabase(['status', '-o', 'json']));
}

// `status` can succeed while everything is stopped, so health is asked over HTTP.
export function answers(route, request) {
  return fetch(`http://127.0.0.1:${SUPABASE_PORT}${route}`, request).then(
    (response) => response.status < 500,
    () => false,
  );
}
