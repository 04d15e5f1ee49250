import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useNotices } from '../context/NoticeContext';
import { useCheckedForm } from './useCheckedForm';

const DISCARD = {
  title: 'Discard what you typed?',
  action: 'Discard',
  kind: 'danger',
  dismissLabel: 'Keep editing',
};

/** A form that fills a screen: it asks before its input is thrown away, and leaves once saved. */
export function useScreenForm({ save, onSaved, discardWarning, ...options }) {
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const mayLeave = useRef(false);

  function leave() {
    mayLeave.current = true;
    navigation.goBack();
  }

  const form = useCheckedForm({
    ...options,
    async save(values) {
      const result = await save(values);
      mayLeave.current = true;
      // After a slow save the user may already be somewhere else.
      if (navigation.isFocused()) (onSaved ?? leave)(result);
    },
  });

  usePreventRemove(form.isDirty, async ({ data }) => {
    const message = discardWarning?.(form.getValues()) || 'It has not been saved.';
    if (mayLeave.current || (await confirm({ ...DISCARD, message }))) {
      navigation.dispatch(data.action);
    }
  });

  return { ...form, leave };
}
