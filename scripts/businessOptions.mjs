import { parseArgs } from 'node:util';
import { isSupportedCountry } from 'libphonenumber-js';

const REQUIRED = ['name', 'currency', 'timezone', 'country', 'owner-name', 'owner-email'];

export const USAGE = `Usage:
  SUPABASE_URL=... SUPABASE_SECRET_KEY=... npm run create-business -- \\
    --name "Bright Fold" --currency GBP --timezone Europe/London --country GB \\
    --owner-name "Ada Reed" --owner-email ada@example.com [--decimals 0|2|3]`;

function check(condition, message) {
  if (!condition) throw new Error(message);
}

function readName(values, option) {
  const name = values[option].trim();
  check([...name].length <= 80, `Keep --${option} to 80 characters.`);
  return name;
}

function readTimeZone(typed) {
  const problem = `--timezone "${typed}" is not a zone name like Europe/London.`;
  // Postgres and phones disagree on offsets and abbreviations, so only full names pass.
  check(typed.includes('/') || typed.toUpperCase() === 'UTC', problem);
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
  } catch {
    throw new Error(problem);
  }
}

export function readBusinessOptions(args) {
  const options = Object.fromEntries(
    [...REQUIRED, 'decimals'].map((name) => [name, { type: 'string' }]),
  );
  const { values } = parseArgs({ args, options });
  const missing = REQUIRED.filter((name) => !values[name]?.trim());
  check(missing.length === 0, `Missing --${missing.join(', --')}.\n\n${USAGE}`);

  const currency = values.currency.trim().toUpperCase();
  check(
    Intl.supportedValuesOf('currency').includes(currency),
    `--currency "${values.currency}" is not an ISO code like USD.`,
  );

  const usual = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  const decimals = Number(values.decimals ?? usual.maximumFractionDigits);
  check([0, 2, 3].includes(decimals), '--decimals is 0, 2 or 3.');

  const country = values.country.trim().toUpperCase();
  check(isSupportedCountry(country), `--country "${values.country}" is not an ISO code like GB.`);

  return {
    business: {
      name: readName(values, 'name'),
      currency,
      currency_decimals: decimals,
      timezone: readTimeZone(values.timezone.trim()),
      country,
    },
    owner: {
      name: readName(values, 'owner-name'),
      email: values['owner-email'].trim().toLowerCase(),
      role: 'owner',
    },
  };
}
