import * as fc from 'fast-check';
import { amountAsTyped, createMoneyFormat, readMoney } from '../../src/utils/money';
import { lineTotal } from '../../src/utils/quantity';
import { forAll } from '../support/property';

const USD = { currency: 'USD', currency_decimals: 2 };
const EUR = { currency: 'EUR', currency_decimals: 2 };
const JPY = { currency: 'JPY', currency_decimals: 0 };
const KWD = { currency: 'KWD', currency_decimals: 3 };

const anyAmount = fc.bigInt({ min: 0n, max: 10n ** 12n }).map(Number);
const anyBusiness = fc.constantFrom(USD, EUR, JPY, KWD);

test.each([
  ['58,99', 5899, USD],
  ['58.99', 5899, USD],
  [' $58.99 ', 5899, USD],
  ['19.99', 1999, USD],
  ['1,234.50', 123450, USD],
  ['1.234,50', 123450, USD],
  ['1 234,50', 123450, USD],
  ['1\u202f234,50 €', 123450, EUR],
  ["1'234.50", 123450, USD],
  ['12,34,567.00', 123456700, USD],
  ['usd 5', 500, USD],
  ['.5', 50, USD],
  ['5.', 500, USD],
  ['１２．５０', 1250, USD],
  ['١٢٫٥٠', 1250, USD],
  ['15.000', 15000, JPY],
  ['2.500', 2500, KWD],
])('%j is %i', (typed, value, business) => {
  expect(readMoney(typed, business)).toEqual({ value });
});

test.each([
  ['2.500', 'Do you mean 2.50 or 2500? Type it that way.', USD],
  ['2,500', 'Do you mean 2.500 or 2500? Type it that way.', KWD],
  ['0.125', 'USD amounts have 2 decimals.', USD],
  ['12.5', 'JPY amounts have no decimals.', JPY],
  ['-3', 'Enter an amount of zero or more.', USD],
  ['', 'Enter an amount like 12.50.', USD],
  ['1e3', 'Enter an amount like 12.50.', USD],
  ['1.2.3', 'Enter an amount like 12.50.', USD],
  ['12 50', 'Enter an amount like 12.50.', USD],
  ['€5', 'Enter an amount like 12.50.', USD],
])('%j gets "%s"', (typed, error, business) => {
  expect(readMoney(typed, business)).toEqual({ error });
});

test('a currency with no decimals is shown without them', () => {
  expect(createMoneyFormat(JPY)(lineTotal(4.5, 333))).toBe('¥1,499');
});

test('any amount reads back from how the app writes it in a field', () =>
  forAll(anyAmount, anyBusiness, (value, business) => {
    expect(readMoney(amountAsTyped(value, business), business)).toEqual({ value });
  }));

test('an amount written as any country writes it is read right or asked about, never wrong', () => {
  const anyLocale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG');
  return forAll(anyAmount, anyBusiness, anyLocale, (value, business, locale) => {
    const decimals = business.currency_decimals;
    const options = { minimumFractionDigits: decimals };
    const read = readMoney((value / 10 ** decimals).toLocaleString(locale, options), business);
    expect([{ value }, { error: expect.stringMatching(/^Do you mean/) }]).toContainEqual(read);
  });
});

test('any text gives a whole amount or a message', () => {
  const keys = fc.string({ unit: fc.constantFrom(..."0159.,' $-e") });
  return forAll(fc.oneof(keys, fc.string({ unit: 'binary' })), anyBusiness, (typed, business) => {
    const { value, error } = readMoney(typed, business);
    expect(Number.isSafeInteger(value) && value >= 0).toBe(!error);
  });
});

test('a line total is the exact product, rounded half up', () =>
  forAll(fc.integer({ min: 1, max: 1000 }), fc.nat(), (tenths, price) => {
    const exact = (BigInt(tenths) * BigInt(price) + 5n) / 10n;
    expect(lineTotal(tenths / 10, price)).toBe(Number(exact));
  }));
