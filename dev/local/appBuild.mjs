import { once } from 'node:events';
import { createServer } from 'node:http';
import { run } from './shell.mjs';

/** Builds against the local stack alone: the user's own .env is never read. */
export async function exportApp(stack, folder, platforms = ['web']) {
  console.log(`Building the app for ${platforms.join(' and ')}…`);
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, '--no-bytecode', '--source-maps', '--output-dir', folder];
  await run(['expo', 'export', ...flags], {
    quiet: true,
    env: {
      SUPABASE_URL: stack.API_URL,
      SUPABASE_PUBLISHABLE_KEY: stack.PUBLISHABLE_KEY,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

/** Serves a web export on the port asked for, or on a free one, and returns its address. */
export async function serveApp(folder, port = 0) {
  const { default: sirv } = await import('sirv');
  const server = createServer(sirv(folder, { single: true, dev: true }));
  const listen = (onPort) => once(server.listen(onPort, '127.0.0.1'), 'listening');

  await listen(port).catch(() => listen(0));
  return `http://127.0.0.1:${server.address().port}`;
}
