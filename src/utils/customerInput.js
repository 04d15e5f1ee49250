import { LIMITS, readEmail, readFields, readName, readOptionalText } from './fields';
import { readPhone } from './phone';

export function readCustomerForm({ name, phone, email, addresses, notes, branch_ids }, country) {
  const contact = readFields({
    branch_ids: { value: branch_ids },
    name: readName(name),
    phone: readPhone(phone, country),
    email: email.trim() ? readEmail(email) : { value: null },
    notes: readOptionalText(notes, 'notes', LIMITS.notes),
  });
  const places = readFields(
    Object.fromEntries(
      addresses.map(({ text }, index) => [
        `addresses.${index}.text`,
        readOptionalText(text, 'address', LIMITS.address),
      ]),
    ),
  );
  return {
    values: { ...contact.values, addresses: Object.values(places.values).filter(Boolean) },
    errors: { ...contact.errors, ...places.errors },
  };
}
