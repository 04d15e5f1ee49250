// Asks the server for changes: one request a tick, for whatever the focused screen watches.
import { callFunction } from './api';
import { isReachable } from './connection';

const ELSEWHERE = { everyMs: 5000, request: { with_events: false } };
const WATCHING_EVERY_MS = 2000;
const LONGEST_BACKOFF_MS = 15_000;
// With the slower tick, this shows a dead connection within ten seconds.
const STALLED_AFTER_MS = 4500;

export function createPoller({ onChange, onRecovery }) {
  let target = ELSEWHERE;
  let stopLoop = null;
  let hasFailed = false;

  function startLoop({ everyMs, request }) {
    let cursor, timer, isStopped;
    let failures = 0;

    async function tick() {
      const startedAt = performance.now();
      const wasCutOff = hasFailed || !isReachable.get();
      timer = setTimeout(() => isReachable.set(false), STALLED_AFTER_MS);

      const reply = await callFunction('live-updates', { ...request, cursor }).catch((error) => {
        if (error.code === 'server') isReachable.set(false);
      });
      if (isStopped) return;

      hasFailed = !reply;
      failures = reply ? 0 : failures + 1;
      const wait = Math.min(everyMs * 2 ** failures, LONGEST_BACKOFF_MS);
      clearTimeout(timer);
      timer = setTimeout(tick, Math.max(0, wait - (performance.now() - startedAt)));

      if (reply && wasCutOff) onRecovery();
      if (reply && reply.cursor !== cursor) {
        cursor = reply.cursor;
        onChange(reply, request);
      }
    }

    // One screen lets go just before the next takes hold, and that gap needs no request.
    timer = setTimeout(tick, 0);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }

  function setRunning(isRunning) {
    stopLoop?.();
    stopLoop = isRunning ? startLoop(target) : null;
  }

  function aim(next) {
    target = next;
    setRunning(Boolean(stopLoop));
  }

  return {
    setRunning,
    watch(request) {
      const watched = { everyMs: WATCHING_EVERY_MS, request };
      aim(watched);
      return () => target === watched && aim(ELSEWHERE);
    },
  };
}
