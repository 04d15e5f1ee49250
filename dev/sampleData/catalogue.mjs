export const BRANCH_NAMES = [
  'Harbour St',
  'Mill Lane',
  'Station Sq',
  'Canal Walk',
  'Elm Park',
  'Foundry Row',
  'Market Hill',
  'North Gate',
  'Orchard Rd',
  'Westfield',
];

export const PRICE_LIST = [
  { name: 'Shirt', unit: 'item', price: 250, most: 8 },
  { name: 'Wash & fold', unit: 'kg', price: 300, most: 9 },
  { name: 'Suit', unit: 'item', price: 1450, most: 2 },
  { name: 'Dress', unit: 'item', price: 1100, most: 2 },
  { name: 'Trousers', unit: 'item', price: 600, most: 3 },
  { name: 'Duvet', unit: 'item', price: 2200, most: 1 },
  { name: 'Coat', unit: 'item', price: 1600, most: 1 },
  { name: 'Bed linen', unit: 'kg', price: 375, most: 6 },
];

export const CUSTOMER_NOTES = ['No starch', 'Fragrance-free only', 'Shirts on hangers'];
export const ORDER_NOTES = ['Wine stain on the left cuff', 'Ring twice', 'Cold wash, air dry'];
export const CANCEL_REASONS = ['Customer changed their mind', 'Entered twice', 'Nobody home'];
