import Fact from '../components/Fact';
import FormScreen from '../components/forms/FormScreen';
import { NameField } from '../components/forms/TextField';
import { useProfile } from '../context/ProfileContext';
import { useScreenForm } from '../hooks/useScreenForm';
import { useWrite } from '../hooks/useWrite';
import { updateProfile } from '../services/profileService';
import { readFields, readName } from '../utils/fields';
import { ROLES } from '../utils/labels';

export default function ProfileScreen() {
  const { user, branches } = useProfile();
  const form = useScreenForm({
    defaultValues: { name: user.name },
    read: ({ name }) => readFields({ name: readName(name) }),
    save: useWrite(updateProfile, 'profile'),
  });

  return (
    <FormScreen title="Profile" form={form}>
      <NameField form={form} autoComplete="name" />
      <Fact icon="envelope-o">{user.email}</Fact>
      <Fact icon="id-badge">{ROLES[user.role].label}</Fact>
      <Fact icon="building-o">{branches.map((branch) => branch.name).join(', ')}</Fact>
    </FormScreen>
  );
}
