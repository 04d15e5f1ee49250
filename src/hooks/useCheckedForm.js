import { useEffect, useRef } from 'react';
import { set, useForm } from 'react-hook-form';
import { messageOf } from '../utils/errors';

function toResolver(read) {
  return (typed) => {
    const { values, errors } = read(typed);
    const nested = {};
    for (const [name, message] of Object.entries(errors))
      set(nested, name, { type: 'rule', message });
    return { values, errors: nested };
  };
}

/**
 * `read` turns what was typed into {values, errors}, and `save` gets the clean values. A failed
 * save keeps the input, and shows at the field that the server names or else as `problem`.
 */
export function useCheckedForm({ defaultValues, read, save }) {
  const form = useForm({ defaultValues, resolver: toResolver(read) });
  const isSaving = useRef(false);

  async function saveOrExplain(values) {
    try {
      await save(values);
    } catch (error) {
      const name = typeof defaultValues[error.field] === 'string' ? error.field : 'root.server';
      form.setError(name, { type: error.code, message: messageOf(error) }, { shouldFocus: true });
    }
  }

  async function submit() {
    if (isSaving.current) return;
    isSaving.current = true;
    await form.handleSubmit(saveOrExplain)();
    isSaving.current = false;
  }

  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const change = (name, value) => form.setValue(name, value, { shouldDirty: true });

  // Rules span fields, so after a failed save any change checks the whole form again.
  const { subscribe, trigger } = form;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return { ...form, change, submit, errors, isDirty, isSubmitting, problem: errors.root?.server };
}
