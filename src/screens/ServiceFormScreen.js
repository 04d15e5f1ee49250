import FormScreen from '../components/forms/FormScreen';
import SelectField from '../components/forms/SelectField';
import { SwitchField } from '../components/forms/SwitchRow';
import TextField, { NameField } from '../components/forms/TextField';
import { useProfile } from '../context/ProfileContext';
import { useNewId } from '../hooks/useNewId';
import { useScreenForm } from '../hooks/useScreenForm';
import { useWrite } from '../hooks/useWrite';
import { saveService } from '../services/businessService';
import { readFields, readName } from '../utils/fields';
import { toOptions, UNITS } from '../utils/labels';
import { amountAsTyped, readMoney } from '../utils/money';

export default function ServiceFormScreen({ route }) {
  const { business, services, format } = useProfile();
  const service = services.find(({ id }) => id === route.params?.id);
  const newId = useNewId();

  const form = useScreenForm({
    defaultValues: service
      ? { ...service, price: amountAsTyped(service.price, business) }
      : { name: '', unit: 'item', price: '', active: true },
    read: ({ name, unit, price, active }) =>
      readFields({
        name: readName(name),
        unit: { value: unit },
        price: readMoney(price, business),
        active: { value: active },
      }),
    save: useWrite((values) => saveService(service?.id ?? newId, values), 'profile'),
  });

  return (
    <FormScreen title={service ? 'Edit service' : 'New service'} form={form}>
      <NameField form={form} autoCapitalize="sentences" />
      <SelectField form={form} name="unit" label="Unit" options={toOptions(UNITS)} />
      <TextField
        form={form}
        name="price"
        label="Price"
        inputMode="decimal"
        placeholder={format.money(0)}
        hint="Orders already taken keep the price that they were sold at."
      />
      <SwitchField
        form={form}
        name="active"
        label="Active"
        hint="An inactive service is not offered on new orders."
      />
    </FormScreen>
  );
}
