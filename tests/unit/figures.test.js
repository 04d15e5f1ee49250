import { DASH, formatHours, formatShare } from '../../src/utils/format';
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
