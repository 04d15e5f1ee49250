import { useRef, useState } from 'react';
import Button from '../components/Button';
import EntryPage from '../components/EntryPage';
import NewPasswordField from '../components/forms/NewPasswordField';
import Submit from '../components/forms/Submit';
import TextField, { EmailField } from '../components/forms/TextField';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { finishReset, redeemCode, requestCode } from '../services/authService';
import { readCode, readEmail, readFields, readNewPassword } from '../utils/fields';

function EmailStep({ typedEmail, onNext }) {
  const form = useCheckedForm({
    defaultValues: { email: typedEmail },
    read: ({ email }) => readFields({ email: readEmail(email) }),
    async save({ email }) {
      await requestCode(email);
      onNext(email);
    },
  });
  return (
    <>
      <EmailField form={form} autoComplete="username" onSubmitEditing={form.submit} />
      <Submit form={form} label="Send code" />
      <Button
        label="I already have a code"
        onPress={form.handleSubmit(({ email }) => onNext(email))}
      />
    </>
  );
}

function CodeStep({ email, onRestart }) {
  const user = useRef(null);
  const form = useCheckedForm({
    defaultValues: { code: '', password: '' },
    read: ({ code, password }) =>
      readFields({ code: readCode(code), password: readNewPassword(password) }),
    async save({ code, password }) {
      // A code works once, so a second try at the password must not spend it again.
      user.current ??= await redeemCode(email, code);
      await finishReset(user.current, password);
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} />
      <Submit form={form} label="Set password" />
      <Button label="Send a new code" onPress={onRestart} />
    </>
  );
}

export default function ResetPasswordScreen({ typedEmail, onBack }) {
  const [{ email, hasCode }, setStep] = useState({ email: typedEmail, hasCode: false });
  const lead = hasCode
    ? `If ${email} has an account, its code is in that inbox.`
    : 'We will mail you a code to set a new password.';

  return (
    <EntryPage lead={lead}>
      {hasCode ? (
        <CodeStep email={email} onRestart={() => setStep({ email, hasCode: false })} />
      ) : (
        <EmailStep
          typedEmail={email}
          onNext={(clean) => setStep({ email: clean, hasCode: true })}
        />
      )}
      <Button label="Back to sign in" kind="link" onPress={onBack} />
    </EntryPage>
  );
}
