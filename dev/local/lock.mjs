import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

function tryLock(file) {
  try {
    writeFileSync(file, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    // 'a+' reads a lock that was released just now as empty, where 'r' would throw.
    const holder = Number(readFileSync(file, { encoding: 'utf8', flag: 'a+' }));
    if (!holder || !isAlive(holder)) rmSync(file, { force: true });
    return false;
  }
}

/** Lets one process at a time do `work`, so the demo and the tests can start together. */
export async function withLock(file, work) {
  mkdirSync(path.dirname(file), { recursive: true });
  while (!tryLock(file)) await sleep(200);
  try {
    return await work();
  } finally {
    rmSync(file, { force: true });
  }
}
