// Usage: npm test [-- PART [arguments for that part's runner]]
import { exportApp, serveApp } from './local/appBuild.mjs';
import { installChromium } from './local/chromium.mjs';
import { installPackages } from './local/packages.mjs';
import { main, run } from './local/shell.mjs';
import { joinStack } from './local/stack.mjs';
import { supabase } from './local/supabaseCli.mjs';

const [onlyPart, ...args] = process.argv.slice(2);
const jest = (...projects) => run(['jest', ...args, '--selectProjects', ...projects]);

const WITHOUT_STACK = {
  lint: () => run(['eslint', '.', '--max-warnings=0']),
  format: () => run(['prettier', '--check', '.']),
  unit: () => jest('unit'),
};

const WITH_STACK = {
  sql: () => supabase(['test', 'db'], { quiet: false }),
  server: () => jest('server'),
  native: () => jest('ios', 'android'),

  async browser(stack) {
    await installChromium();
    await exportApp(stack, '.local/test-web');
    const env = { HAMPERLINE_APP_URL: await serveApp('.local/test-web') };
    await run(['playwright', 'test', ...args], { env });
  },

  async bundles(stack) {
    await exportApp(stack, '.local/bundles', ['ios', 'android', 'web']);
    await jest('bundles');
  },
};

await main(async (cleanUp) => {
  const parts = { ...WITHOUT_STACK, ...WITH_STACK };
  if (onlyPart && !parts[onlyPart])
    throw new Error(`The parts are: ${Object.keys(parts).join(', ')}`);
  await installPackages();

  let stack;
  for (const name of onlyPart ? [onlyPart] : Object.keys(parts)) {
    console.log(`\n== ${name}`);
    if (name in WITH_STACK && !stack) {
      stack = await joinStack(cleanUp);
      process.env.HAMPERLINE_STACK = JSON.stringify(stack);
    }
    await parts[name](stack);
  }
});
