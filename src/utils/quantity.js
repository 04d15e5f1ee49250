import { toAsciiDigits } from './digits';

// Counted in tenths, so that every step is exact.
const RULES = {
  kg: {
    step: 1,
    nudge: 5,
    most: 1000,
    error: 'Enter a weight from 0.1 to 100 kg, with one decimal at most.',
  },
  item: { step: 10, nudge: 10, most: 5000, error: 'Enter a whole number from 1 to 500.' },
};

export function readQuantity(typed, unit) {
  const { step, most, error } = RULES[unit];
  const text = toAsciiDigits(typed).replace(unit === 'kg' ? /\s*kg$/i : /\s*[x×]$/i, '');
  // Three decimals fail here, because 1.000 may mean a thousand.
  const [, whole, tenth] = text.match(/^(\d*)(?:[.,](\d?)0?)?$/) ?? [];
  const tenths = Number(whole) * 10 + Number(tenth ?? 0);

  return tenths >= step && tenths <= most && tenths % step === 0
    ? { value: tenths / 10 }
    : { error };
}

/** What the field holds after a tap on plus (1) or minus (-1), or null if nothing is left. */
export function nudgeQuantity(typed, unit, direction) {
  const { nudge, most } = RULES[unit];
  const tenths = Math.round((readQuantity(typed, unit).value ?? 0) * 10) + direction * nudge;
  return tenths > 0 ? String(Math.min(tenths, most) / 10) : null;
}

/** Rounds half up. The product stays a safe integer for any total within the limit. */
export const lineTotal = (quantity, unitPrice) =>
  Math.floor((Math.round(quantity * 10) * unitPrice + 5) / 10);
