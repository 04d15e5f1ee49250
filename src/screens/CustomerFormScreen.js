import { useNavigation } from '@react-navigation/native';
import { useFieldArray } from 'react-hook-form';
import Button from '../components/Button';
import PhoneField from '../components/customers/PhoneField';
import ChipsField from '../components/forms/ChipsField';
import FormScreen from '../components/forms/FormScreen';
import TextField, { EmailField, NameField } from '../components/forms/TextField';
import QueryScreen from '../components/QueryScreen';
import { useProfile } from '../context/ProfileContext';
import { useCustomer, useSaveCustomer } from '../hooks/useCustomers';
import { useNewId } from '../hooks/useNewId';
import { useScreenForm } from '../hooks/useScreenForm';
import { readCustomerForm } from '../utils/customerInput';
import { LIMITS } from '../utils/fields';
import { rowsToOptions } from '../utils/labels';

function AddressFields({ form }) {
  const { fields, append } = useFieldArray({ control: form.control, name: 'addresses' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          form={form}
          name={`addresses.${index}.text`}
          label={index === 0 ? 'Address' : `Address ${index + 1}`}
        />
      ))}
      {fields.length < LIMITS.addresses && (
        <Button
          kind="link"
          icon="plus"
          label="Another address"
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

function CustomerForm({ customer }) {
  const navigation = useNavigation();
  const { activeBranches, business, format } = useProfile();
  const saveCustomer = useSaveCustomer();
  const newId = useNewId();
  const isNew = !customer;
  const show = ({ id }) => navigation.replace('CustomerDetail', { customerId: id });

  const form = useScreenForm({
    defaultValues: {
      name: customer?.name ?? '',
      phone: customer ? format.phone(customer.phone) : '',
      email: customer?.email ?? '',
      addresses: (customer?.addresses.length ? customer.addresses : ['']).map((text) => ({ text })),
      notes: customer?.notes ?? '',
      branch_ids: activeBranches.slice(0, 1).map(({ id }) => id),
    },
    read: (typed) => readCustomerForm(typed, business.country),
    save: (values) => saveCustomer(customer?.id ?? newId, values),
    onSaved: isNew ? show : undefined,
  });

  return (
    <FormScreen title={isNew ? 'New customer' : 'Edit customer'} form={form}>
      <NameField form={form} />
      <PhoneField form={form} onPickKnown={isNew ? show : undefined} />
      {isNew && activeBranches.length > 1 && (
        <ChipsField
          form={form}
          name="branch_ids"
          label="Branches"
          options={rowsToOptions(activeBranches)}
        />
      )}
      <EmailField form={form} hint="Optional" />
      <AddressFields form={form} />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        hint="Shown on each of their orders"
        multiline
      />
    </FormScreen>
  );
}

export default function CustomerFormScreen({ route }) {
  const customerId = route.params?.customerId;
  const query = useCustomer(customerId);
  if (!customerId) return <CustomerForm />;

  return (
    <QueryScreen title="Edit customer" query={query}>
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}
