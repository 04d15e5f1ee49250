import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useNotices } from '../context/NoticeContext';
import { useProfile } from '../context/ProfileContext';
import { cacheOwnChange } from '../services/orderCache';
import { saveOrder } from '../services/orderService';
import { holdsInput } from '../utils/orderDraft';
import { readOrderDraft } from '../utils/orderInput';
import { useEnqueue } from './useEnqueue';
import { useNewId } from './useNewId';
import { useScreenForm } from './useScreenForm';

const MAY_BE_SAVED = 'It may already be saved, so check Orders before you enter it again.';

const UNCONFIRMED_DRAFT = {
  title: 'Your last order may not be saved',
  message: 'It is still on this form. Saving it again will not make a second one.',
  action: 'Start a different order',
  kind: 'danger',
  dismissLabel: 'Carry on with it',
};

/**
 * Every try at one save shares a change id. If an earlier try got through unseen, the server
 * returns that order untouched, and whatever was typed since then follows as an edit.
 */
async function saveOnce(attempt, input, remember) {
  remember({ ...attempt, mayBeSaved: true });
  const order = await saveOrder(attempt, input).catch((error) => {
    if (error.code === 'PT422') remember(attempt);
    throw error;
  });
  if (!attempt.mayBeSaved || holdsInput(order, input)) return order;

  const editVersion = attempt.orderId ? attempt.editVersion + 1 : 0;
  return saveOnce({ changeId: uuid(), orderId: order.id, editVersion }, input, remember);
}

function useKeptDraft({ reset, subscribe }, keeper) {
  const { confirm } = useNotices();

  useEffect(() => {
    if (!keeper) return undefined;
    const { kept, keep } = keeper;
    if (kept) reset(kept, { keepDefaultValues: true });

    // Typing the next customer over such a draft would change the order that it had made.
    if (kept?.attempt.mayBeSaved) {
      confirm(UNCONFIRMED_DRAFT).then((startsAnew) => startsAnew && reset());
    }
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
  }, [confirm, keeper, reset, subscribe]);
}

/** Edits `order` if there is one. `keeper` holds a new order's draft through a restart. */
export function useOrderForm({ draft, order, keeper, onSaved }) {
  const client = useQueryClient();
  const { business, manages, serverNow } = useProfile();
  const { enqueuePhoto } = useEnqueue();
  const [tagPhoto, setTagPhoto] = useState(null);
  const attempt = { changeId: useNewId(), orderId: order?.id, editVersion: order?.edit_version };

  const form = useScreenForm({
    defaultValues: { ...draft, attempt },
    read(typed) {
      const createdAt = order ? Date.parse(order.created_at) : serverNow();
      return readOrderDraft(typed, { business, createdAt, setsPrices: manages });
    },
    async save(input) {
      const remember = (next) => form.setValue('attempt', next);
      const saved = await saveOnce(form.getValues('attempt'), input, remember);
      cacheOwnChange(client, saved);
      if (tagPhoto) await enqueuePhoto(saved, tagPhoto);
      await keeper?.forget();
      return saved;
    },
    onSaved,
    discardWarning: (typed) => typed.attempt.mayBeSaved && MAY_BE_SAVED,
  });
  useKeptDraft(form, keeper);

  // Prices may have changed since the profile was last read.
  useEffect(() => {
    client.invalidateQueries({ queryKey: ['profile'] });
  }, [client]);

  return { form, tagPhoto, setTagPhoto };
}
