// The form's preview of the server's totals and checks. One file of cases tests both sides.
import { LIMITS, readFields, readName, readOptionalText, readText } from './fields';
import { checkAmount, readMoney } from './money';
import { readPhone } from './phone';
import { lineTotal, readQuantity } from './quantity';

export function priceLine(line, business) {
  const quantity = readQuantity(line.quantity, line.unit);
  const price = readMoney(line.price, business);
  const total = quantity.error || price.error ? null : lineTotal(quantity.value, price.value);
  return { quantity, price, total };
}

/** The total is null while any part of it cannot be read. */
export function priceDraft({ items, discount: typedDiscount }, business) {
  const lines = items.map((line) => priceLine(line, business));
  const isReadable = lines.every((line) => line.total !== null);
  const subtotal = lines.reduce((sum, line) => sum + line.total, 0);

  let discount = typedDiscount.trim() ? readMoney(typedDiscount, business) : { value: 0 };
  if (isReadable && discount.value > subtotal) {
    discount = { error: 'The discount cannot exceed the subtotal.' };
  }
  const total = isReadable && !discount.error ? subtotal - discount.value : null;
  return { lines, subtotal, discount, total };
}

function itemErrors({ lines, subtotal }) {
  if (lines.length === 0) return { lines: 'Add at least one item.' };
  if (lines.length > LIMITS.lines)
    return { lines: `An order holds at most ${LIMITS.lines} lines.` };

  const fields = lines.flatMap(({ quantity, price }, index) => [
    [`items.${index}.quantity`, quantity],
    [`items.${index}.price`, price],
  ]);
  return readFields({ ...Object.fromEntries(fields), lines: checkAmount(subtotal) }).errors;
}

function readCustomer({ customer, isNewCustomer, name, phone }, country) {
  if (customer) return { values: { customer_id: customer.id } };
  if (!isNewCustomer) return { errors: { customer: 'Choose a customer.' } };

  const { values, errors } = readFields({ name: readName(name), phone: readPhone(phone, country) });
  return { values: { new_customer: values }, errors };
}

function readPickup({ pickup_address, pickup_window_start: start, pickup_window_end: end }) {
  return {
    pickup_address: readText(pickup_address, 'pickup address', LIMITS.address),
    pickup_window_start: { value: start },
    pickup_window_end:
      Date.parse(start) < Date.parse(end)
        ? { value: end }
        : { error: 'The pickup window must start before it ends.' },
  };
}

function readDueTime(dueAt, createdAt) {
  if (!dueAt) return { error: 'Choose a due time.' };
  if (Date.parse(dueAt) > createdAt) return { value: dueAt };
  return { error: 'The due time must be after the order was created.' };
}

export function readOrderDraft(draft, { business, createdAt, setsPrices }) {
  const priced = priceDraft(draft, business);
  const customer = readCustomer(draft, business.country);
  const details = readFields({
    ...(draft.type === 'pickup' && readPickup(draft)),
    discount: priced.discount,
    due_at: readDueTime(draft.due_at, createdAt),
    delivery_address: readOptionalText(draft.delivery_address, 'delivery address', LIMITS.address),
    tag_code: readOptionalText(draft.tag_code, 'tag code', LIMITS.tag),
    notes: readOptionalText(draft.notes, 'notes', LIMITS.notes),
  });
  const items = draft.items.map(({ lineId, service_id }, index) => ({
    id: lineId,
    service_id,
    quantity: priced.lines[index].quantity.value,
    unit_price: setsPrices ? priced.lines[index].price.value : undefined,
  }));

  const { branch_id, type } = draft;
  return {
    values: { branch_id, type, items, ...customer.values, ...details.values },
    errors: { ...customer.errors, ...itemErrors(priced), ...details.errors },
  };
}
