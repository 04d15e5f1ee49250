import { Hint } from '../components/AppText';
import Button from '../components/Button';
import EntryPage from '../components/EntryPage';
import Submit from '../components/forms/Submit';
import { EmailField, PasswordField } from '../components/forms/TextField';
import { useSession } from '../context/SessionContext';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { signIn } from '../services/authService';
import { readEmail, readFields, required } from '../utils/fields';

export default function SignInScreen({ onForgot }) {
  const session = useSession();
  const form = useCheckedForm({
    defaultValues: { email: session.email ?? '', password: '' },
    read: ({ email, password }) =>
      readFields({ email: readEmail(email), password: required(password, 'Enter your password.') }),
    save: ({ email, password }) => signIn(email, password),
  });

  return (
    <EntryPage lead="Every order, from pickup to delivery">
      {session.notice && (
        <Hint role="alert" color="warning" bold center>
          {session.notice}
        </Hint>
      )}
      <EmailField
        form={form}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} label="Password" enterKeyHint="go" onSubmitEditing={form.submit} />
      <Submit form={form} label={form.problem?.type === 'offline' ? 'Try again' : 'Sign in'} />
      <Button
        label="Forgot password?"
        kind="link"
        onPress={() => onForgot(form.getValues('email'))}
      />
    </EntryPage>
  );
}
