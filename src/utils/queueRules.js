// What becomes of the queue when the server answers one entry.

export const isWaiting = (entry) => !entry.refusal;

/**
 * A move queued behind `appliedId` takes its version from that reply, if the reply shows the
 * status that the user saw. Otherwise it keeps no version, which the server refuses as stale.
 */
export function inheritVersion(entry, appliedId, order) {
  if (entry.follows !== appliedId) return entry;
  const statusVersion = order.status === entry.from ? order.status_version : null;
  return { ...entry, follows: null, statusVersion };
}

export function afterApplied(entries, applied, order) {
  return entries
    .filter((entry) => entry.id !== applied.id)
    .map((entry) => inheritVersion(entry, applied.id, order));
}

export function afterRefused(entries, refused, refusal) {
  const { id, orderId, orderNumber, queuedAt, noteIfRefused } = refused;
  const endsToo = (entry) => isWaiting(entry) && entry.kind === 'move' && entry.orderId === orderId;
  const rest = entries.map((entry) =>
    entry.id === id || endsToo(entry) ? { ...entry, refusal } : entry,
  );

  if (!noteIfRefused) return rest;
  return append(rest, { kind: 'note', orderId, orderNumber, queuedAt, ...noteIfRefused });
}

/** Positions start from the clock so that two browser tabs interleave their entries in order. */
export function append(entries, entry) {
  if (entries.some(({ id }) => id === entry.id)) return entries;
  const position = Math.max(entry.queuedAt, (entries.at(-1)?.position ?? 0) + 1);
  return [...entries, { ...entry, position, failures: 0 }];
}
