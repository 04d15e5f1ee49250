import Button from '../components/Button';
import EntryPage from '../components/EntryPage';
import NewPasswordField from '../components/forms/NewPasswordField';
import Submit from '../components/forms/Submit';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useWrite } from '../hooks/useWrite';
import { setFirstPassword, signOut } from '../services/authService';
import { readFields, readNewPassword } from '../utils/fields';

export default function FirstPasswordScreen() {
  const form = useCheckedForm({
    defaultValues: { password: '' },
    read: ({ password }) => readFields({ password: readNewPassword(password) }),
    save: useWrite(({ password }) => setFirstPassword(password), 'profile'),
  });
  return (
    <EntryPage lead="Choose your own password to replace the temporary one.">
      <NewPasswordField form={form} />
      <Submit form={form} label="Set password" />
      <Button label="Sign out" kind="link" onPress={signOut} />
    </EntryPage>
  );
}
