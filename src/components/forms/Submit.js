import Button from '../Button';
import FormProblem from './FormProblem';

/** A form's main button, under whatever went wrong the last time. */
export default function Submit({ form, label, kind = 'primary' }) {
  return (
    <>
      <FormProblem message={form.problem?.message} />
      <Button label={label} kind={kind} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
