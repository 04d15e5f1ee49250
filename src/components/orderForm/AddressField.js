import { useWatch } from 'react-hook-form';
import Chip from '../Chip';
import TextField from '../forms/TextField';
import { Column, Row } from '../Layout';

/** While empty, offers the customer's saved addresses and the one that the pickup is from. */
export default function AddressField({ form, name, ...props }) {
  const [value, customer, type, pickup] = useWatch({
    control: form.control,
    name: [name, 'customer', 'type', 'pickup_address'],
  });
  const known = new Set([type === 'pickup' && pickup.trim(), ...(customer?.addresses ?? [])]);
  const offers = value ? [] : [...known].filter(Boolean);

  return (
    <Column>
      <TextField form={form} name={name} autoCapitalize="words" {...props} />
      <Row wrap>
        {offers.map((address) => (
          <Chip
            key={address}
            icon="map-marker"
            label={address}
            onPress={() => form.change(name, address)}
          />
        ))}
      </Row>
    </Column>
  );
}
