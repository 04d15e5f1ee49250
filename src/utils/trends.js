// A figure's change on the span before, as {direction, text, isGood}, or null with nothing to compare.
import { formatHours } from './format';

export function revenueTrend({ value, before }) {
  if (before <= 0) return null;
  const percent = Math.round(((value - before) / before) * 100);
  const text = `${Math.abs(percent).toLocaleString('en')}%`;
  return { direction: Math.sign(percent), text, isGood: percent >= 0 };
}

export function turnaroundTrend({ value, before }) {
  if (value === null || before === null) return null;
  const hours = Math.round((value - before) * 10) / 10;
  return { direction: Math.sign(hours), text: formatHours(Math.abs(hours)), isGood: hours <= 0 };
}
