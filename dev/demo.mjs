import { exportApp, serveApp } from './local/appBuild.mjs';
import { installPackages } from './local/packages.mjs';
import { main } from './local/shell.mjs';
import { joinStack } from './local/stack.mjs';

const WEB_FOLDER = '.local/demo-web';

await main(async (cleanUp) => {
  await installPackages();
  const stack = await joinStack(cleanUp);

  const { describeLogins, loadDemo } = await import('./sampleData/demo.mjs');
  // npm keeps `npm run demo --reset` for itself, and passes it on as a setting.
  const reset = process.argv.includes('--reset') || process.env.npm_config_reset === 'true';
  await loadDemo(stack, { reset });

  await exportApp(stack, WEB_FOLDER);
  const address = await serveApp(WEB_FOLDER, Number(process.env.PORT ?? 8080));
  console.log(`\nHamperline is running at ${address}\n\n${describeLogins()}\n\nCtrl+C stops it.`);
  await new Promise(() => {});
});
