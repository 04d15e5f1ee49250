import { useQueryClient } from '@tanstack/react-query';
import { useNotices } from '../context/NoticeContext';
import { useProfile } from '../context/ProfileContext';
import { cacheOwnChange } from '../services/orderCache';
import { undoPayment } from '../services/orderService';
import { paymentChange } from '../utils/changes';
import { METHODS, toOptions } from '../utils/labels';
import { isOwed } from '../utils/orders';
import { useEnqueue } from './useEnqueue';

const NOT_WEIGHED_YET =
  'This order has not been collected yet. ' +
  'Once it is paid, its total can change only after the payment is undone.';

export function usePayments(order) {
  const client = useQueryClient();
  const { ask, confirm } = useNotices();
  const { enqueue } = useEnqueue();
  const total = useProfile().format.money(order.total);

  async function collect(question, ...otherChoices) {
    const choice = await ask({ ...question, choices: [...toOptions(METHODS), ...otherChoices] });
    if (choice in METHODS) await enqueue(paymentChange(order, choice, total));
    return choice !== null;
  }

  return {
    markPaid: () =>
      collect({
        title: `How was ${total} paid?`,
        message: order.status === 'pickup_scheduled' ? NOT_WEIGHED_YET : null,
      }),

    /** Resolves to whether the handover should go ahead. */
    async settleAtHandover() {
      if (!isOwed(order)) return true;
      return collect(
        { title: `Collect ${total} now?`, message: 'This order has not been paid.' },
        { label: 'Leave unpaid', value: 'later' },
      );
    },

    async undo() {
      const isSure = await confirm({
        title: `Undo the payment of ${total}?`,
        message: "It is taken off today's revenue, and the order is unpaid again.",
        action: 'Undo payment',
        kind: 'danger',
      });
      if (isSure) cacheOwnChange(client, await undoPayment(order.id, order.payments.at(-1).id));
    },
  };
}
