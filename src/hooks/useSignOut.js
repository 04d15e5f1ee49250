import { useNotices } from '../context/NoticeContext';
import { useQueue } from '../context/QueueContext';
import { signOut } from '../services/authService';
import { plural } from '../utils/format';
import { isWaiting } from '../utils/queueRules';

export function useSignOut() {
  const queue = useQueue();
  const { confirm } = useNotices();

  return async () => {
    const unsent = queue.entries.get().filter(isWaiting).length;
    const warning = {
      title: `${plural(unsent, 'change')} not sent yet`,
      message: 'Unsent work stays on this device, and is sent the next time you sign in here.',
      action: 'Sign out anyway',
      kind: 'danger',
    };
    if (unsent === 0 || (await confirm(warning))) await signOut();
  };
}
