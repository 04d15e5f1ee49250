// Amounts are whole numbers of the currency's smallest unit.
import { toAsciiDigits } from './digits';

const MOST = 1e12;
const NUMBER = /^([\d.,' ]*?)(?:([.,])(\d*))?$/;
// Thousands, or the Indian 12,34,567, with one kind of separator throughout.
const GROUPED = /^[1-9](\d{0,2}([.,' ])(\d{3}\2)*|\d?,(\d{2},)+)\d{3}$/;

export function checkAmount(amount) {
  if (amount <= MOST) return { value: amount };
  return { error: "An amount can be at most 1,000,000,000,000 in the currency's smallest unit." };
}

export function createMoneyFormat(
  { currency, currency_decimals },
  shownDecimals = currency_decimals,
) {
  const formatter = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: shownDecimals,
    maximumFractionDigits: shownDecimals,
  });
  return (amount) => formatter.format(amount / 10 ** currency_decimals);
}

const symbols = {};

function currencySymbol(business) {
  symbols[business.currency] ??= createMoneyFormat(business, 0)(0).replace('0', '');
  return symbols[business.currency];
}

export const amountAsTyped = (amount, { currency_decimals }) =>
  (amount / 10 ** currency_decimals).toFixed(currency_decimals);

function withoutCurrency(typed, business) {
  const text = toAsciiDigits(typed).toUpperCase();
  const marks = [business.currency, toAsciiDigits(currencySymbol(business)).toUpperCase()];
  const mark = marks.find((each) => text.startsWith(each) || text.endsWith(each));
  return text.replace(mark ?? '', '').trim();
}

export function readMoney(typed, business) {
  const decimals = business.currency_decimals;
  const text = withoutCurrency(typed, business);
  const unreadable = { error: `Enter an amount like ${amountAsTyped(1250, business)}.` };
  const toAmount = (whole, fraction = '') =>
    checkAmount(Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0')));

  if (/^[-−]/.test(text)) return { error: 'Enter an amount of zero or more.' };
  if (!/\d/.test(text) || !NUMBER.test(text)) return unreadable;
  const [, whole, point, fraction = ''] = text.match(NUMBER);

  if (GROUPED.test(text)) {
    const couldBeDecimal = point && decimals > 0 && !whole.includes(point);
    if (!couldBeDecimal) return toAmount(text);
    // With three decimals the app itself writes 2.500, so only there is the meaning plain.
    if (decimals === 2 || point === ',') {
      const asDecimal = `${whole}.${fraction.slice(0, decimals)}`;
      return { error: `Do you mean ${asDecimal} or ${whole}${fraction}? Type it that way.` };
    }
  }

  if (/\D/.test(whole) && (!GROUPED.test(whole) || whole.includes(point))) return unreadable;
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { error: `${business.currency} amounts have ${decimals || 'no'} decimals.` };
  }
  return toAmount(whole, fraction.slice(0, decimals));
}
