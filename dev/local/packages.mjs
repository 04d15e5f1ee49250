import { existsSync, readFileSync } from 'node:fs';
import { withLock } from './lock.mjs';
import { run } from './shell.mjs';

const readJson = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});

function areInstalled() {
  const { dependencies, devDependencies } = readJson('package.json');
  // npm writes this file last, so it also shows that an install finished.
  const { packages = {} } = readJson('node_modules/.package-lock.json');
  return Object.entries({ ...dependencies, ...devDependencies }).every(
    ([name, version]) => packages[`node_modules/${name}`]?.version === version,
  );
}

export function installPackages() {
  return withLock('.local/install.lock', async () => {
    if (areInstalled()) return;
    console.log('Installing packages…');
    const command = existsSync('package-lock.json') ? 'ci' : 'install';
    await run(['npm', command, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
  });
}
