import { useController } from 'react-hook-form';
import Field from './Field';
import Input from './Input';

/** A form field as props for an Input, and its error. */
export function useInput(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  return [
    { value, onChangeText: onChange, onBlur, ref, isInvalid: fieldState.invalid },
    fieldState.error,
  ];
}

export default function TextField({ form, name, label, hint, ...props }) {
  const [input, error] = useInput(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} {...input} {...props} />
    </Field>
  );
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export const NameField = (props) => (
  <TextField name="name" label="Name" autoCapitalize="words" {...props} />
);
export const EmailField = (props) => (
  <TextField name="email" label="Email" inputMode="email" {...AS_TYPED} {...props} />
);

export const PasswordField = (props) => (
  <TextField
    name="password"
    secureTextEntry
    autoComplete="current-password"
    {...AS_TYPED}
    {...props}
  />
);
