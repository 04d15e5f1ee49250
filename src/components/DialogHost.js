import { useNotices } from '../context/NoticeContext';
import { useStore } from '../hooks/useStore';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import { Column } from './Layout';

export default function DialogHost() {
  const question = useStore(useNotices().dialog);
  if (!question) return null;
  const { title, message, choices = [], dismissLabel = 'Go back', answer } = question;

  return (
    <Dialog title={title} onClose={() => answer(null)}>
      {message && <AppText color="slate">{message}</AppText>}
      <Column gap="sm">
        {choices.map(({ label, value, kind }) => (
          <Button
            key={value}
            label={label}
            kind={kind}
            guardsDoubleTap
            onPress={() => answer(value)}
          />
        ))}
        <Button label={dismissLabel} kind="link" onPress={() => answer(null)} />
      </Column>
    </Dialog>
  );
}
