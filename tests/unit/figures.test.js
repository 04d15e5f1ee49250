import { createFormat, DASH, formatHours, formatShare } from '../../src/utils/format';
import { revenueTrend, turnaroundTrend } from '../../src/utils/trends';

test('an average or rate with nothing behind it is a dash, never 0', () => {
  expect([formatHours(null), formatShare(null)]).toEqual([DASH, DASH]);
  expect([formatHours(0), formatShare(0)]).toEqual(['0.0 h', '0%']);
});

test('only a perfect share shows as 100%', () => {
  expect([0.998, 1].map(formatShare)).toEqual(['99%', '100%']);
});

test('more revenue is good, and so is a shorter turnaround', () => {
  const rise = revenueTrend({ value: 150, before: 100 });
  const fall = turnaroundTrend({ value: 30, before: 32.5 });
  expect(rise).toEqual({ direction: 1, text: '50%', isGood: true });
  expect(fall).toEqual({ direction: -1, text: '2.5 h', isGood: true });
});

test('there is no trend without a span to compare with', () => {
  expect(revenueTrend({ value: 150, before: 0 })).toBeNull();
  expect(turnaroundTrend({ value: 30, before: null })).toBeNull();
});

test.each([
  ['USD', 2, 'Ann took USD 617250.05 for B1-000001', 'Ann took $617,250.05 for B1-000001'],
  ['JPY', 0, 'from JPY 1499 to JPY 900', 'from ¥1,499 to ¥900'],
])('amounts in a %s event read like any other', (currency, currency_decimals, message, shown) => {
  expect(createFormat({ currency, currency_decimals }).event(message)).toBe(shown);
});
