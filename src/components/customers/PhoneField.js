import { useWatch } from 'react-hook-form';
import { useCustomersWithPhone } from '../../hooks/useCustomers';
import { Hint } from '../AppText';
import TextField from '../forms/TextField';
import { Column } from '../Layout';
import CustomerOption from './CustomerOption';

/** With `onPickKnown`, offers any customer who already has the number that is typed. */
export default function PhoneField({ form, onPickKnown, ...props }) {
  const typed = useWatch({ control: form.control, name: 'phone' });
  const known = useCustomersWithPhone(onPickKnown ? typed : '');

  return (
    <Column gap="sm">
      <TextField form={form} name="phone" label="Phone" inputMode="tel" {...props} />
      {known.length > 0 && (
        <Hint color="warning">
          This number is already on file. Tap the customer, or carry on to share it.
        </Hint>
      )}
      {known.map((customer) => (
        <CustomerOption key={customer.id} customer={customer} onPick={onPickKnown} />
      ))}
    </Column>
  );
}
