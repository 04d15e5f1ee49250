// The form previews the server's totals and checks. These cases hold the two to the same answers.
// A line is [unit, quantity, unit price]. `problem` is the message that both must give.
import { times } from './outcomes';

const WEIGHT_RULE = 'Enter a weight from 0.1 to 100 kg, with one decimal at most.';
const COUNT_RULE = 'Enter a whole number from 1 to 500.';
const AMOUNT_LIMIT = "An amount can be at most 1,000,000,000,000 in the currency's smallest unit.";
const WINDOW_RULE = 'The pickup window must start before it ends.';

const shirts = (quantity, price = 250) => ['item', quantity, price];
const kilos = (quantity, price = 300) => ['kg', quantity, price];
const pickup = {
  type: 'pickup',
  pickup_address: '12 Alder Road',
  pickup_window_start: '2090-01-01T09:00:00.000Z',
  pickup_window_end: '2090-01-01T11:00:00.000Z',
};

export const ACCEPTED = [
  { name: 'items and weight', lines: [shirts(3), kilos(4.5)], discount: 100, total: 2000 },
  { name: '2.3 kg at 1.05', lines: [kilos(2.3, 105)], total: 242 },
  { name: '0.7 kg at 1.75', lines: [kilos(0.7, 175)], total: 123 },
  { name: '4.5 kg at 333', lines: [kilos(4.5, 333)], total: 1499 },
  { name: 'a discount of the whole subtotal', lines: [shirts(3)], discount: 750, total: 0 },
  { name: 'the smallest quantities', lines: [shirts(1), kilos(0.1)], total: 280 },
  { name: 'the largest quantities', lines: [shirts(500), kilos(100)], total: 155_000 },
  { name: 'a free item', lines: [shirts(2, 0)], total: 0 },
  { name: 'the largest amount', lines: [shirts(1, 1e12)], total: 1e12 },
  { name: '100 lines', lines: times(100, () => shirts(1)), total: 25_000 },
  { name: 'a pickup', details: pickup, total: 250 },
  { name: 'a tag of 40 emoji', details: { tag_code: '🧺'.repeat(40) }, total: 250 },
].map((order) => ({ lines: [shirts(1)], ...order }));

export const REFUSED = [
  { name: 'no items', lines: [], problem: 'Add at least one item.' },
  { name: '1.5 shirts', lines: [shirts(1.5)], problem: COUNT_RULE },
  { name: '0 shirts', lines: [shirts(0)], problem: COUNT_RULE },
  { name: '501 shirts', lines: [shirts(501)], problem: COUNT_RULE },
  { name: '0.05 kg', lines: [kilos(0.05)], problem: WEIGHT_RULE },
  { name: '1.25 kg', lines: [kilos(1.25)], problem: WEIGHT_RULE },
  { name: '100.1 kg', lines: [kilos(100.1)], problem: WEIGHT_RULE },
  { name: 'a negative weight', lines: [kilos(-1)], problem: WEIGHT_RULE },
  { name: 'a negative price', lines: [shirts(1, -1)], problem: 'Enter an amount of zero or more.' },
  { name: 'a negative discount', discount: -1, problem: 'Enter an amount of zero or more.' },
  { name: 'a price past the limit', lines: [shirts(1, 1e12 + 1)], problem: AMOUNT_LIMIT },
  { name: 'a subtotal past the limit', lines: [shirts(1, 1e12), shirts(1)], problem: AMOUNT_LIMIT },
  {
    name: 'a discount above the subtotal',
    lines: [shirts(3)],
    discount: 751,
    problem: 'The discount cannot exceed the subtotal.',
  },
  {
    name: '101 lines',
    lines: times(101, () => shirts(1)),
    problem: 'An order holds at most 100 lines.',
  },
  { name: 'no due time', details: { due_at: null }, problem: 'Choose a due time.' },
  {
    name: 'a due time in the past',
    details: { due_at: '2020-01-01T00:00:00.000Z' },
    problem: 'The due time must be after the order was created.',
  },
  {
    name: 'a pickup with a blank address',
    details: { ...pickup, pickup_address: '  ' },
    problem: 'Enter the pickup address.',
  },
  {
    name: 'a window that ends as it starts',
    details: { ...pickup, pickup_window_end: pickup.pickup_window_start },
    problem: WINDOW_RULE,
  },
  { name: 'no window', details: { ...pickup, pickup_window_start: null }, problem: WINDOW_RULE },
  {
    name: 'a long address',
    details: { delivery_address: 'a'.repeat(301) },
    problem: 'Keep the delivery address to 300 characters.',
  },
  {
    name: 'a long tag',
    details: { tag_code: 'a'.repeat(41) },
    problem: 'Keep the tag code to 40 characters.',
  },
  {
    name: 'long notes',
    details: { notes: 'a'.repeat(2001) },
    problem: 'Keep the notes to 2,000 characters.',
  },
].map((order) => ({ lines: [shirts(1)], ...order }));
