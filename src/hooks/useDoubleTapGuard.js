// A double tap's second half lands on whatever its first half brought under the finger: the next
// status, the next task, a dialog's Cash. Such controls rest briefly after a tap anywhere.
import { createStore } from '../utils/store';
import { useStore } from './useStore';

const DOUBLE_TAP_MS = 400;
const wasJustTapped = createStore(false);
let timer;

export function noteTap() {
  wasJustTapped.set(true);
  clearTimeout(timer);
  timer = setTimeout(() => wasJustTapped.set(false), DOUBLE_TAP_MS);
}

export const useDoubleTapGuard = (isGuarded) =>
  useStore({ ...wasJustTapped, get: () => isGuarded && wasJustTapped.get() });
