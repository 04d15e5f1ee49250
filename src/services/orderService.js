import { callDatabase } from './api';

export const getOrder = (id) => callDatabase('get_order', { p_order_id: id });

export const listOrders = (filter, after) =>
  callDatabase('list_orders', { p_filter: filter, p_after: after });

/** Creates the order, or edits it if the attempt names one. */
export function saveOrder({ changeId, orderId, editVersion }, input) {
  const args = { p_change_id: changeId, p_order: input };
  if (!orderId) return callDatabase('create_order', args);
  return callDatabase('edit_order', { ...args, p_order_id: orderId, p_edit_version: editVersion });
}

// A payment can be undone only once, so its id serves as the change id.
export const undoPayment = (orderId, paymentId) =>
  callDatabase('undo_payment', {
    p_change_id: paymentId,
    p_order_id: orderId,
    p_payment_id: paymentId,
  });
