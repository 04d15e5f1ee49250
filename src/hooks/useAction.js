import { useRef, useState } from 'react';
import { useNotices } from '../context/NoticeContext';
import { messageOf } from '../utils/errors';

/** Runs one async action at a time, and tells the user if it fails. */
export function useAction(action) {
  const { ask } = useNotices();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      ask({ title: 'That did not work', message: messageOf(error), dismissLabel: 'OK' });
    }
    isRunning.current = false;
    setBusy(false);
  }
  return { run, isBusy };
}
