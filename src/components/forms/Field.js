import AppText, { Hint } from '../AppText';
import { Column } from '../Layout';
import FieldError from './FieldError';

export default function Field({ label, hint, error, children }) {
  return (
    <Column>
      <AppText variant="small" bold>
        {label}
      </AppText>
      {children}
      {hint && !error && <Hint>{hint}</Hint>}
      <FieldError message={error?.message} />
    </Column>
  );
}
