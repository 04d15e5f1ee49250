import { callDatabase } from './api';
import { getOrder } from './orderService';
import { readPhoto } from './photoFiles';
import { uploadPhoto } from './photoService';
import { isActiveAccount } from './session';

const CALLS = {
  move: ({ orderId, statusVersion, status, reason, paid }) => [
    'move_order',
    {
      p_order_id: orderId,
      p_status_version: statusVersion,
      p_status: status,
      p_reason: reason,
      p_paid: paid,
    },
  ],
  payment: ({ orderId, total, method }) => [
    'mark_order_paid',
    { p_order_id: orderId, p_total: total, p_method: method },
  ],
  photo: ({ orderId, fileRef, taskId }) => [
    'attach_photo',
    { p_order_id: orderId, p_file_ref: fileRef, p_task_id: taskId },
  ],
  note: ({ orderId, note }) => ['add_order_note', { p_order_id: orderId, p_note: note }],
  task: ({ taskId, status }) => ['move_task', { p_task_id: taskId, p_status: status }],
};

async function uploadQueuedPhoto({ id, orderId, fileRef }) {
  try {
    await uploadPhoto(fileRef, await readPhoto(id));
  } catch (error) {
    // Storage has no refusal codes, so the database is asked whether the order still takes photos.
    if (error.code === 'offline' || (await getOrder(orderId)).customer) throw error;
  }
}

/** Sends one queue entry as the user who made it, and returns its order. */
export async function sendChange(entry, accountId) {
  const requireSameUser = () => {
    if (!isActiveAccount(accountId)) throw new Error('Its user is no longer signed in.');
  };
  requireSameUser();
  // An upload can outlast a sign-out and the next user's sign-in.
  if (entry.kind === 'photo') await uploadQueuedPhoto(entry).finally(requireSameUser);

  const [name, args] = CALLS[entry.kind](entry);
  return callDatabase(name, {
    ...args,
    p_change_id: entry.id,
    p_waited_ms: Date.now() - entry.queuedAt,
  });
}
