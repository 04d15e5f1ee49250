import FormScreen from '../components/forms/FormScreen';
import { SwitchField } from '../components/forms/SwitchRow';
import TextField, { NameField } from '../components/forms/TextField';
import { useProfile } from '../context/ProfileContext';
import { useNewId } from '../hooks/useNewId';
import { useScreenForm } from '../hooks/useScreenForm';
import { useWrite } from '../hooks/useWrite';
import { saveBranch } from '../services/businessService';
import { LIMITS, readFields, readName, readOptionalText } from '../utils/fields';

const read = ({ name, prefix, address, hours, active }) =>
  readFields({
    name: readName(name),
    prefix: readOptionalText(prefix, 'prefix', LIMITS.prefix),
    address: readOptionalText(address, 'address', LIMITS.address),
    hours: readOptionalText(hours, 'opening hours', LIMITS.hours),
    active: { value: active },
  });

export default function BranchFormScreen({ route }) {
  const branch = useProfile().branches.find(({ id }) => id === route.params?.id);
  const newId = useNewId();
  const form = useScreenForm({
    defaultValues: {
      name: branch?.name ?? '',
      prefix: branch?.prefix ?? '',
      address: branch?.address ?? '',
      hours: branch?.hours ?? '',
      active: branch?.active ?? true,
    },
    read,
    save: useWrite((values) => saveBranch(branch?.id ?? newId, values), 'profile'),
  });

  return (
    <FormScreen title={branch ? 'Edit branch' : 'New branch'} form={form}>
      <NameField form={form} />
      <TextField
        form={form}
        name="prefix"
        label="Prefix"
        placeholder="Automatic"
        hint="Starts its order numbers, as in B1-000123. Fixed after the first order."
        autoCapitalize="characters"
      />
      <TextField form={form} name="address" label="Address" />
      <TextField form={form} name="hours" label="Opening hours" placeholder="Mon–Sat 08:00–18:00" />
      <SwitchField
        form={form}
        name="active"
        label="Active"
        hint="An inactive branch takes no new orders."
      />
    </FormScreen>
  );
}
