// Stores each change, then sends them one at a time until the server applies or refuses each.
import { isRefusal } from '../utils/errors';
import { afterApplied, afterRefused, append, inheritVersion, isWaiting } from '../utils/queueRules';
import { createStore } from '../utils/store';
import { createTurns } from '../utils/turns';

const backOff = (failures) => Math.min(500 * 2 ** failures, 30_000);

export function createChangeQueue({ storage, send, onApplied, onRefused, retryDelay = backOff }) {
  const entries = createStore([]);
  const inTurn = createTurns();
  const repliesByOrder = new Map();
  let isLoaded = false;
  let isRunning = false;
  let isSending = false;
  let retryTimer;

  function update(change) {
    return inTurn(async () => {
      const before = isLoaded ? entries.get() : await storage.load();
      const after = change(before);
      await storage.save(before, after);
      isLoaded = true;
      entries.set(after);
    });
  }

  async function apply(entry, order) {
    onApplied(order);
    await update((all) => {
      const { status, status_version } = order;
      if (entry.status) repliesByOrder.set(order.id, [entry.id, { status, status_version }]);
      return afterApplied(all, entry, order);
    });
  }

  async function refuse(entry, error) {
    if (!isRefusal(error)) throw error;
    await update((all) => afterRefused(all, entry, error.message));
    onRefused(entry, error);
  }

  async function retryLater(entry) {
    const failures = (entry?.failures ?? 0) + 1;
    const counted = (each) => (each.id === entry?.id ? { ...each, failures } : each);
    await inTurn(() => entries.set(entries.get().map(counted)));
    if (isRunning) retryTimer = setTimeout(sendWaiting, retryDelay(failures));
  }

  async function sendWaiting() {
    if (isSending || !isRunning) return;
    isSending = true;
    clearTimeout(retryTimer);

    let entry;
    try {
      if (!isLoaded) await update((all) => all);
      while (isRunning && (entry = entries.get().find(isWaiting))) {
        await send(entry).then(
          (order) => apply(entry, order),
          (error) => refuse(entry, error),
        );
      }
    } catch {
      await retryLater(entry);
    }
    isSending = false;
  }

  return {
    entries,
    retry: sendWaiting,

    /** Resolves once the change is stored. */
    async add(change) {
      const entry = { ...change, queuedAt: Date.now() };
      await update((all) => {
        // The step that it follows may have been applied since the screen was drawn.
        const reply = repliesByOrder.get(entry.orderId);
        return append(all, reply ? inheritVersion(entry, ...reply) : entry);
      });
      sendWaiting();
    },

    async remove(entryId) {
      await update((all) => all.filter(({ id }) => id !== entryId));
      sendWaiting();
    },

    start() {
      isRunning = true;
      sendWaiting();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
