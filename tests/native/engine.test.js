// What the phone's JavaScript engine and keychain lack, which Node and browsers would hide.
import { secureStorage } from '../../src/services/secureStorage';

test('times and money come out right on the polyfills alone', () => {
  for (const name of ['DateTimeFormat', 'NumberFormat', 'PluralRules', 'Locale']) delete Intl[name];
  jest.requireActual('../../src/polyfills');
  const { createCalendar } = jest.requireActual('../../src/utils/time');
  const { createMoneyFormat } = jest.requireActual('../../src/utils/money');

  const calendar = createCalendar('Australia/Adelaide');
  expect(calendar.show('2026-01-10T00:00Z', 'EEE HH:mm')).toBe('Sat 10:30');
  expect(calendar.fromWallClock('2026-07-10T09:30')).toBe('2026-07-10T00:00:00.000Z');
  expect(createCalendar('America/St_Johns').show('2026-01-10T00:00Z', 'HH:mm')).toBe('20:30');
  expect(createCalendar('Europe/London').show('2026-01-10T00:00Z', 'HH:mm')).toBe('00:00');
  expect(createMoneyFormat({ currency: 'EUR', currency_decimals: 2 })(123450)).toBe('€1,234.50');
});

test('a session larger than one keychain value is stored whole, and removed whole', async () => {
  const session = 'é🧺'.repeat(3000);
  await secureStorage.setItem('session', `${session} and more`);
  await secureStorage.setItem('session', session);
  expect(await secureStorage.getItem('session')).toBe(session);

  await secureStorage.removeItem('session');
  expect(jest.requireMock('expo-secure-store').keychain.size).toBe(0);
});
