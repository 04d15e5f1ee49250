// When a made-up order enters each status.

export const HOUR = 3_600_000;

const USUAL_HOURS = {
  pickup_scheduled: [2, 8],
  received: [0.5, 6],
  in_process: [3, 14],
  ready: [1, 22],
  out_for_delivery: [0.5, 3],
};

function statusesOf(random, { isPickup, isDelivery }) {
  const redone = random.chance(0.03) ? ['ready', 'in_process'] : [];
  const statuses = [
    ...(isPickup ? ['pickup_scheduled'] : []),
    ...['received', 'in_process', ...redone, 'ready'],
    ...(isDelivery ? ['out_for_delivery'] : []),
    'delivered',
  ];
  return random.chance(0.03) ? [...statuses.slice(0, random.int(1, 2)), 'cancelled'] : statuses;
}

/** The order's whole course as [{status, at}], including the part that is still to come. */
export function planJourney(random, createdAt, { whenOpen, ...kind }) {
  let at = createdAt;
  return statusesOf(random, kind).map((status) => {
    const step = { status, at };
    const slowness = random.chance(0.04) ? 5 : 1;
    const hours = random.float(...(USUAL_HOURS[status] ?? [0, 1])) * slowness;
    at = whenOpen(at + Math.round(hours * HOUR));
    return step;
  });
}
