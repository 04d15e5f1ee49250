import { amountAsTyped } from '../../src/utils/money';
import { newDraft } from '../../src/utils/orderDraft';
import { priceDraft, readOrderDraft } from '../../src/utils/orderInput';
import { ACCEPTED, REFUSED } from '../support/orderCases';

const business = { currency: 'USD', currency_decimals: 2, country: 'US' };
const now = Date.now();
const read = (draft, setsPrices = true) =>
  readOrderDraft(draft, { business, createdAt: now, setsPrices });

const typeIn = ({ lines, discount = 0, details }) => ({
  ...newDraft({ branchId: 'branch', customer: { id: 'customer' }, now }),
  ...details,
  discount: amountAsTyped(discount, business),
  items: lines.map(([unit, quantity, price]) => ({
    unit,
    quantity: String(quantity),
    price: amountAsTyped(price, business),
  })),
});

test.each(ACCEPTED)('the form totals $name', (order) => {
  expect(read(typeIn(order)).errors).toEqual({});
  expect(priceDraft(typeIn(order), business).total).toBe(order.total);
});

test.each(REFUSED)('the form refuses $name', (order) => {
  expect(Object.values(read(typeIn(order)).errors)).toEqual([order.problem]);
});

test('staff send no prices, so the server takes them from the price list', () => {
  expect(read(typeIn(ACCEPTED[0]), false).values.items).toEqual([
    { quantity: 3 },
    { quantity: 4.5 },
  ]);
});

test('an inline customer is sent clean', () => {
  const typed = { customer: null, isNewCustomer: true, name: ' Ana  Silva', phone: '202 555 0199' };
  expect(read({ ...typeIn(ACCEPTED[0]), ...typed }).values.new_customer).toEqual({
    name: 'Ana Silva',
    phone: '+12025550199',
  });
});
