import { useNotices } from '../../context/NoticeContext';
import { useUpdateUser } from '../../hooks/useStaff';
import { sendCodeMail } from '../../services/authService';
import { deleteUser } from '../../services/staffService';
import ActionButton from '../ActionButton';
import Card from '../Card';

export default function AccountActions({ person, onDeleted }) {
  const { confirm, notify } = useNotices();
  const updateUser = useUpdateUser();
  const isSure = (action, message) =>
    confirm({ title: `${action} ${person.name}?`, message, action, kind: 'danger' });

  async function mailAgain() {
    await sendCodeMail(person.email);
    notify(`A code was mailed to ${person.email}`);
  }

  async function deactivate() {
    const effect = 'They lose access at once, and their unfinished tasks show as Unassigned.';
    if (await isSure('Deactivate', effect)) await updateUser(person.id, { active: false });
  }

  async function remove() {
    if (!(await isSure('Delete', 'Only someone with no history can be deleted.'))) return;
    await deleteUser(person.id);
    onDeleted();
  }

  return (
    <Card title="Account">
      {person.active ? (
        <>
          <ActionButton label="Send the mail again" onPress={mailAgain} />
          <ActionButton label="Deactivate" kind="danger" onPress={deactivate} />
        </>
      ) : (
        <ActionButton label="Reactivate" onPress={() => updateUser(person.id, { active: true })} />
      )}
      <ActionButton label="Delete" kind="danger" onPress={remove} />
    </Card>
  );
}
