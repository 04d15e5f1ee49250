import { readAppSettings } from '../../scripts/appSettings.mjs';
import { readBusinessOptions } from '../../scripts/businessOptions.mjs';

describe("the app's settings", () => {
  test.each([
    'https://example.supabase.co',
    'http://localhost:54321',
    'http://192.168.1.20:54321',
    'http://10.0.2.2:54321',
  ])('%s is accepted', (url) => {
    expect(readAppSettings({ SUPABASE_URL: ` ${url} ` }).supabaseUrl).toBe(url);
  });

  test.each([
    'http://example.supabase.co',
    'http://192.168.1.1.example.com',
    'http://localhost@example.com',
    'example.supabase.co',
  ])('%s stops the build', (url) => {
    expect(() => readAppSettings({ SUPABASE_URL: url })).toThrow(/must start with https/);
  });

  const legacyKey = `x.${Buffer.from('{"role":"service_role"}').toString('base64url')}.y`;
  test.each(['sb_secret_abc', legacyKey])('the secret key %s stops the build', (key) => {
    expect(() => readAppSettings({ SUPABASE_PUBLISHABLE_KEY: key })).toThrow(/secret key/);
  });
});

describe("the operator's options", () => {
  const usual = {
    name: ' Sakura ',
    currency: 'jpy',
    timezone: 'asia/tokyo',
    country: 'jp',
    'owner-name': 'Aoi',
    'owner-email': 'Aoi@Example.com ',
  };
  const read = (changes) =>
    readBusinessOptions(
      Object.entries({ ...usual, ...changes }).map(([name, value]) => `--${name}=${value}`),
    );

  test("are cleaned, and take the currency's usual decimals", () => {
    expect(read()).toEqual({
      business: {
        name: 'Sakura',
        currency: 'JPY',
        currency_decimals: 0,
        timezone: 'Asia/Tokyo',
        country: 'JP',
      },
      owner: { name: 'Aoi', email: 'aoi@example.com', role: 'owner' },
    });
  });

  test.each([
    ['currency', 'yen'],
    ['timezone', 'EST'],
    ['timezone', 'Europe/Atlantis'],
    ['country', 'UK'],
    ['decimals', '1'],
    ['name', ' '],
  ])('--%s %j is refused by name', (option, value) => {
    expect(() => read({ [option]: value })).toThrow(`--${option}`);
  });
});
