import { offlineError } from '../utils/errors';

const CALL_LIMIT_MS = 8000;
export const UPLOAD_LIMIT_MS = 90_000;

export function withTimeLimit(promise, limitMs = CALL_LIMIT_MS) {
  let timer;
  const tooLate = new Promise((_, reject) => {
    timer = setTimeout(() => reject(offlineError()), limitMs);
  });
  return Promise.race([promise, tooLate]).finally(() => clearTimeout(timer));
}

/** Hangs up on a dead request, which would otherwise hold one of the few sockets for good. */
export function fetchWithTimeLimit(url, options) {
  const controller = new AbortController();
  const isUpload = options.body?.byteLength > 0;
  const timer = setTimeout(() => controller.abort(), isUpload ? UPLOAD_LIMIT_MS : CALL_LIMIT_MS);
  return fetch(url, { ...options, signal: controller.signal }).finally(() => clearTimeout(timer));
}
