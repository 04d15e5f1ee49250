import { parsePhoneNumberFromString } from 'libphonenumber-js';

export function readPhone(typed, country) {
  if (!typed.trim()) return { error: 'Enter the phone number.' };
  const phone = parsePhoneNumberFromString(typed, country);
  if (phone?.ext) return { error: 'Leave out the extension. It can go in the notes.' };
  if (phone?.isPossible()) return { value: phone.number };
  return {
    error: 'Enter the full number with its area code, or start with + and the country code.',
  };
}

export function formatPhone(number, country) {
  const phone = parsePhoneNumberFromString(number);
  if (!phone) return number;
  const national = phone.formatNational();
  // The short form is shown only if typing it would give this number back.
  return readPhone(national, country).value === number ? national : phone.formatInternational();
}

/** Splits "Ana Silva 555 0142", as typed into a search, into the fields of a new customer. */
export function splitNameAndPhone(typed) {
  const [phone = ''] = typed.match(/[+(]*\d[\d\s().-]{2,}\d/) ?? [];
  return { name: typed.replace(phone, '').replace(/^[\s,]+|[\s,]+$/g, ''), phone };
}
