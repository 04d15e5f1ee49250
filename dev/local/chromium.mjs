import { findOnPath, run } from './shell.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => process.env.CHROMIUM_PATH ?? NAMES.map(findOnPath).find(Boolean);

export async function installChromium() {
  if (findChromium()) return;
  console.log('Installing Chromium…');
  if (process.getuid?.() === 0 && findOnPath('apt-get')) {
    const options = { quiet: true, env: { DEBIAN_FRONTEND: 'noninteractive' } };
    await run(['apt-get', 'update'], options);
    await run(['apt-get', 'install', '-y', 'chromium', 'fonts-liberation'], options);
  } else {
    await run(['playwright', 'install', 'chromium']);
  }
}

/** With no executablePath, Playwright uses its own download. */
export function launchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
    ],
  };
}
