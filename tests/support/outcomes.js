import { setTimeout as sleep } from 'node:timers/promises';

/** 'ok', or the code that the call was refused with. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? error.status ?? Promise.reject(error),
  );

export const outcomesOf = async (calls) => (await Promise.all(calls.map(outcomeOf))).sort();

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Runs `check` until it stops throwing. */
export async function eventually(check, tries = 150) {
  try {
    return await check();
  } catch (error) {
    if (tries === 0) throw error;
    await sleep(100);
    return eventually(check, tries - 1);
  }
}
