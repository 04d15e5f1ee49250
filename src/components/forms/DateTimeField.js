import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useProfile } from '../../context/ProfileContext';
import { WALL_CLOCK } from '../../utils/time';
import Field from './Field';
import WallClockInput from './WallClockInput';

export default function DateTimeField({ form, name, label, onChange }) {
  const { calendar } = useProfile();
  const { field, fieldState } = useController({ control: form.control, name });
  // A half-typed year, such as 0020, must come back to the input just as it was typed.
  const [typed, setTyped] = useState({});
  const shown = field.value && calendar.show(field.value, WALL_CLOCK);

  function change(text) {
    const time = text >= '2000' ? calendar.fromWallClock(text) : '';
    setTyped({ text, time });
    if (time) onChange?.(time);
    field.onChange(time);
  }
  return (
    <Field label={label} error={fieldState.error}>
      <WallClockInput
        label={label}
        value={typed.time === field.value ? typed.text : shown}
        onChange={change}
      />
    </Field>
  );
}
