import { createMoneyFormat } from './money';
import { formatPhone } from './phone';

export const DASH = '–';

export const plural = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');
export const formatHours = (hours) => (hours === null ? DASH : `${hours.toFixed(1)} h`);

export function formatShare(share) {
  if (share === null) return DASH;
  // 100% would hide the one order in 300 that was late.
  return `${share < 1 ? Math.min(99, Math.round(share * 100)) : 100}%`;
}

export function createFormat(business) {
  const money = createMoneyFormat(business);
  // The server writes an amount as "USD 1234.50", with all of the currency's decimals.
  const amountInEvent = new RegExp(`${business.currency} (\\d+(?:\\.\\d+)?)`, 'g');
  return {
    money,
    roundMoney: createMoneyFormat(business, 0),
    phone: (number) => formatPhone(number, business.country),
    event: (message) =>
      message.replace(amountInEvent, (_, amount) => money(Number(amount.replace('.', '')))),
  };
}
