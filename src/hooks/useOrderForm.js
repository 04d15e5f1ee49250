import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useProfile } from '../context/ProfileContext';
import { cacheOwnChange } from '../services/orderCache';
import { saveOrder } from '../services/orderService';
import { holdsInput } from '../utils/orderDraft';
import { readOrderDraft } from '../utils/orderInput';
import { useEnqueue } from './useEnqueue';
import { useNewId } from './useNewId';
import { useScreenForm } from './useScreenForm';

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
  });

  const { reset, subscribe } = form;
  useEffect(() => {
    if (!keeper) return undefined;
    if (keeper.kept) reset(keeper.kept, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => keeper.keep(values),
    });
  }, [keeper, reset, subscribe]);

  // Prices may have changed since the profile was last read.
  useEffect(() => {
    client.invalidateQueries({ queryKey: ['profile'] });
  }, [client]);

  return { form, tagPhoto, setTagPhoto };
}
