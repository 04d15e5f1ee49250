import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { run } from '../../dev/local/shell.mjs';
import { DEMO_PASSWORD, demoEmail } from '../../dev/sampleData/demo.mjs';
import { stack } from '../support/stack';

function filesOf(platform, extension) {
  const folder = `.local/bundles/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(folder, name), 'utf8'));
}

describe.each(['ios', 'android', 'web'])('the %s bundle', (platform) => {
  test('holds the app, and no secret key or test login', () => {
    const code = filesOf(platform, '.js').join();
    const wanted = 'Email or password is incorrect.';
    const texts = [wanted, stack.SECRET_KEY, DEMO_PASSWORD, demoEmail('')];
    expect(texts.filter((text) => code.includes(text))).toEqual([wanted]);
  });

  test('is built from the app and its packages alone', () => {
    const sources = filesOf(platform, '.map').flatMap((map) => JSON.parse(map).sources);
    expect(sources).toContain('/src/services/api.js');
    expect(sources.filter((file) => /^\/(dev|tests|scripts|supabase)\//.test(file))).toEqual([]);
  });
});

test('the web bundle is under 800 kB gzipped', () => {
  expect(gzipSync(filesOf('web', '.js').join()).length).toBeLessThan(800_000);
});

describe('the native configuration', () => {
  const introspect = (settings) =>
    run(['expo', 'config', '--type', 'introspect', '--json'], {
      quiet: true,
      env: { EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    });

  test('explains each permission, and asks for no microphone', async () => {
    const { infoPlist } = JSON.parse(await introspect()).ios;
    for (const name of ['Camera', 'PhotoLibrary', 'FaceID']) {
      expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Hamperline /);
    }
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test("cannot be made with a secret key as the app's key", async () => {
    const settings = { SUPABASE_PUBLISHABLE_KEY: stack.SECRET_KEY };
    await expect(introspect(settings)).rejects.toThrow('holds a secret key');
  });
});
