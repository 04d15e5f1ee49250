import * as fc from 'fast-check';
import { readCode, readEmail, readName, readNewPassword } from '../../src/utils/fields';
import { formatPhone, readPhone, splitNameAndPhone } from '../../src/utils/phone';
import { nudgeQuantity, readQuantity } from '../../src/utils/quantity';
import { forAll } from '../support/property';

describe('quantities', () => {
  test.each([
    ['1,5', 'kg', 1.5],
    [' 4.50 KG', 'kg', 4.5],
    [',5', 'kg', 0.5],
    ['3x', 'item', 3],
    ['３', 'item', 3],
  ])('%j per %s is %d', (typed, unit, value) => {
    expect(readQuantity(typed, unit)).toEqual({ value });
  });

  test.each([
    ['1,5', 'item', /whole number from 1 to 500/],
    ['1.000', 'item', /whole number from 1 to 500/],
    ['', 'item', /whole number from 1 to 500/],
    ['0,05', 'kg', /0.1 to 100 kg/],
    ['5 lb', 'kg', /0.1 to 100 kg/],
  ])('%j per %s is refused, naming the rule', (typed, unit, rule) => {
    expect(readQuantity(typed, unit).error).toMatch(rule);
  });

  test('any weight reads the same with a comma or a point', () =>
    forAll(fc.integer({ min: 1, max: 1000 }), fc.constantFrom('.', ','), (tenths, point) => {
      const typed = `${Math.floor(tenths / 10)}${point}${tenths % 10}`;
      expect(readQuantity(typed, 'kg')).toEqual({ value: tenths / 10 });
    }));

  test('the stepper stays within the rules', () => {
    expect(nudgeQuantity('500', 'item', 1)).toBe('500');
    expect(nudgeQuantity('0,7', 'kg', 1)).toBe('1.2');
    expect(nudgeQuantity('1', 'item', -1)).toBeNull();
  });
});

describe('phone numbers', () => {
  test.each(['020 7946 0958', '+44 (0)20 7946 0958', '0044 20-7946-0958'])('%j in GB', (typed) => {
    expect(readPhone(typed, 'GB')).toEqual({ value: '+442079460958' });
  });

  test.each([
    ['555 0142', /area code/],
    ['202 555 0142 ext. 12', /extension/],
    [' ', /Enter the phone/],
  ])('%j is refused with its cause', (typed, cause) => {
    expect(readPhone(typed, 'US').error).toMatch(cause);
  });

  test('a number reads back from how it is shown, at home and abroad', () => {
    const anyNumber = fc
      .tuple(
        fc.constantFrom('+1202555', '+44207946', '+3319900'),
        fc.integer({ min: 1e3, max: 9999 }),
      )
      .map((parts) => parts.join(''));
    return forAll(anyNumber, fc.constantFrom('US', 'GB', 'FR', 'IN'), (value, country) => {
      expect(readPhone(formatPhone(value, country), country)).toEqual({ value });
    });
  });

  test.each([
    ['Ana Silva, (202) 555-0142', 'Ana Silva', '(202) 555-0142'],
    ['+44 20 7946 0958 Ana', 'Ana', '+44 20 7946 0958'],
    ['Flat 2 Ana', 'Flat 2 Ana', ''],
  ])('a search for %j starts a new customer', (typed, name, phone) => {
    expect(splitNameAndPhone(typed)).toEqual({ name, phone });
  });
});

describe('text', () => {
  test('an email is trimmed and lower-cased', () => {
    expect(readEmail(' Ana@Example.COM ')).toEqual({ value: 'ana@example.com' });
  });

  test.each(['ana', 'ana@example', 'ana@example,com', 'a b@example.com'])(
    '%j is no email',
    (typed) => {
      expect(readEmail(typed).error).toBe('Enter an email like name@example.com.');
    },
  );

  test('a name keeps its accents and loses stray spacing', () => {
    expect(readName(" Zoë\u00a0 O'Neil\n")).toEqual({ value: "Zoë O'Neil" });
  });

  test('a mailed code may be typed in groups', () => {
    expect(readCode(' 123 456')).toEqual({ value: '123456' });
    expect(readCode('123').error).toMatch(/all the digits/);
  });

  test('a password is kept as typed, within what Auth can hash', () => {
    expect(readNewPassword(' spaces stay ')).toEqual({ value: ' spaces stay ' });
    expect(readNewPassword('short').error).toMatch(/at least 8/);
    expect(readNewPassword('é'.repeat(37)).error).toMatch(/72/);
  });
});
