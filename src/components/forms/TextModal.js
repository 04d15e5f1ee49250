import { usePreventRemove } from '@react-navigation/native';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { readFields, readText } from '../../utils/fields';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import Submit from './Submit';
import TextField from './TextField';

/** Asks for one piece of text. What was typed is still there if it is closed and opened again. */
export default function TextModal({
  isOpen,
  title,
  message,
  label,
  limit,
  action,
  kind,
  onSave,
  onClose,
}) {
  const form = useCheckedForm({
    defaultValues: { text: '' },
    read: ({ text }) => readFields({ text: readText(text, label.toLowerCase(), limit) }),
    async save({ text }) {
      await onSave(text);
      form.reset();
      onClose();
    },
  });
  // A browser's Back would otherwise take the screen, and the text with it.
  usePreventRemove(isOpen, onClose);
  if (!isOpen) return null;

  return (
    <Dialog title={title} onClose={onClose}>
      {message && <AppText color="slate">{message}</AppText>}
      <TextField form={form} name="text" label={label} multiline autoFocus />
      <Submit form={form} label={action} kind={kind} />
      <Button label="Go back" kind="link" onPress={onClose} />
    </Dialog>
  );
}
