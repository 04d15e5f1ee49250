// A reader takes what was typed and returns {value} or {error}.
import { toAsciiDigits } from './digits';

export const LIMITS = {
  name: 80,
  address: 300,
  addresses: 10,
  hours: 300,
  prefix: 6,
  reason: 300,
  notes: 2000,
  tag: 40,
  search: 80,
  lines: 100,
};

const EMAIL = /^[^@\s,;<>]+@[^@\s,;<>.]+(\.[^@\s,;<>.]+)+$/;
const PASSWORD_LENGTH = { least: 8, mostBytes: 72 };

export function readOptionalText(typed, label, limit) {
  // Postgres can store neither a NUL nor half of a surrogate pair.
  const text = (typed ?? '').replace(/[\0\p{Surrogate}]/gu, '').trim();
  if ([...text].length > limit) {
    return { error: `Keep the ${label} to ${limit.toLocaleString('en')} characters.` };
  }
  return { value: text || null };
}

export function readText(typed, label, limit) {
  const result = readOptionalText(typed, label, limit);
  return result.value === null ? { error: `Enter the ${label}.` } : result;
}

export const readName = (typed) => readText(typed.replace(/\s+/g, ' '), 'name', LIMITS.name);

export function readEmail(typed) {
  const result = readText(typed.toLowerCase(), 'email', 254);
  if (result.error || EMAIL.test(result.value)) return result;
  return { error: 'Enter an email like name@example.com.' };
}

export function readNewPassword(typed) {
  if (typed.length < PASSWORD_LENGTH.least) {
    return { error: `Use at least ${PASSWORD_LENGTH.least} characters.` };
  }
  if (new TextEncoder().encode(typed).length > PASSWORD_LENGTH.mostBytes) {
    return { error: `Keep the password to ${PASSWORD_LENGTH.mostBytes} plain characters.` };
  }
  return { value: typed };
}

export function readCode(typed) {
  const code = toAsciiDigits(typed).replace(/[\s-]/g, '');
  // Its length is a setting of the Supabase project, from 6 to 10.
  return /^\d{6,10}$/.test(code)
    ? { value: code }
    : { error: 'Enter all the digits from the mail.' };
}

export const required = (value, error) => (value?.length > 0 ? { value } : { error });

/** Sorts readers' results, by field name, into values and errors. */
export function readFields(results) {
  const entries = Object.entries(results);
  const collect = (key) =>
    Object.fromEntries(entries.flatMap(([name, read]) => (key in read ? [[name, read[key]]] : [])));
  return { values: collect('value'), errors: collect('error') };
}
