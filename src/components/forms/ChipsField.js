import { useController } from 'react-hook-form';
import Chip from '../Chip';
import { Row } from '../Layout';
import Field from './Field';

/** Chooses several if the field holds a list, and otherwise one. */
export default function ChipsField({ form, name, label, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const isMultiple = Array.isArray(field.value);
  const chosen = [field.value].flat();
  const toggled = (value) =>
    chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];

  return (
    <Field label={label} error={fieldState.error}>
      <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({ value, label: text }) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={text}
            isOn={chosen.includes(value)}
            onPress={() => field.onChange(isMultiple ? toggled(value) : value)}
          />
        ))}
      </Row>
    </Field>
  );
}
