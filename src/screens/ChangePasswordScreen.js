import FormScreen from '../components/forms/FormScreen';
import NewPasswordField from '../components/forms/NewPasswordField';
import { PasswordField } from '../components/forms/TextField';
import { useNotices } from '../context/NoticeContext';
import { useScreenForm } from '../hooks/useScreenForm';
import { changePassword } from '../services/authService';
import { readFields, readNewPassword, required } from '../utils/fields';

export default function ChangePasswordScreen() {
  const { notify } = useNotices();
  const form = useScreenForm({
    defaultValues: { current: '', password: '' },
    read: ({ current, password }) =>
      readFields({
        current: required(current, 'Enter your current password.'),
        password: readNewPassword(password),
      }),
    async save({ current, password }) {
      await changePassword(current, password);
      notify('Password changed');
    },
  });

  return (
    <FormScreen title="Change password" form={form}>
      <PasswordField form={form} name="current" label="Current password" />
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
