import EmptyState from '../components/EmptyState';
import FormScreen from '../components/forms/FormScreen';
import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import AccountActions from '../components/staff/AccountActions';
import UserFields, { readUserFields } from '../components/staff/UserFields';
import { useProfile } from '../context/ProfileContext';
import { useScreenForm } from '../hooks/useScreenForm';
import { useUpdateUser, useUsers } from '../hooks/useStaff';
import { useWrite } from '../hooks/useWrite';
import { readFields } from '../utils/fields';

function UserForm({ person }) {
  const { user } = useProfile();
  const updateUser = useUpdateUser();
  const { id, name, email, role, branch_ids } = person;

  const form = useScreenForm({
    defaultValues: { name, email, role, branch_ids },
    read: (typed) => readFields(readUserFields(typed)),
    save: useWrite((changes) => updateUser(id, changes), 'profile'),
  });

  return (
    <FormScreen
      title={name}
      form={form}
      below={id !== user.id && <AccountActions person={person} onDeleted={form.leave} />}
    >
      <UserFields form={form} person={person} />
    </FormScreen>
  );
}

export default function UserFormScreen({ route }) {
  const query = useUsers();
  const person = query.data?.find(({ id }) => id === route.params.userId);
  if (person) return <UserForm person={person} />;

  return (
    <QueryScreen title="Staff" query={query}>
      {() => (
        <Screen title="Staff">
          <EmptyState icon="users" title="This person is no longer on your staff" />
        </Screen>
      )}
    </QueryScreen>
  );
}
