import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ON_WINDOWS = process.platform === 'win32';

export function findOnPath(program) {
  return process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, ON_WINDOWS ? `${program}.exe` : program))
    .find((file) => existsSync(file));
}

/** Runs a command to its end. With `quiet` it returns the output, and shows it only on failure. */
export async function run([program, ...args], { env, quiet } = {}) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', ...Array(2).fill(quiet ? 'pipe' : 'inherit')],
    shell: ON_WINDOWS,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout?.on('data', (text) => (output.stdout += text));
  child.stderr?.on('data', (text) => (output.stderr += text));

  const stopChild = () => child.kill();
  process.once('exit', stopChild);
  const [code] = await once(child, 'close').finally(() => process.off('exit', stopChild));

  if (code !== 0) {
    throw new Error(`${output.stdout}${output.stderr}Failed: ${program} ${args.join(' ')}`);
  }
  return output.stdout;
}

/** Runs a script's body, then what it handed to `cleanUp`, also on failure or Ctrl+C. */
export async function main(body) {
  const cleanUps = [];
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const finished = body((cleanUp) => cleanUps.unshift(cleanUp)).then(
    () => 0,
    (error) => {
      console.error(`\n${error.message}`);
      return 1;
    },
  );

  const exitCode = await Promise.race([finished, interrupted]);
  for (const cleanUp of cleanUps) await cleanUp();
  process.exit(exitCode);
}
