import { useWatch } from 'react-hook-form';
import { ORDER_TYPES, toOptions } from '../../utils/labels';
import Card from '../Card';
import DateTimeField from '../forms/DateTimeField';
import Segments from '../Segments';
import AddressField from './AddressField';

export default function PickupSection({ form, canChangeType }) {
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      {canChangeType && (
        <Segments
          label="Type"
          options={toOptions(ORDER_TYPES)}
          value={type}
          onChange={(value) => form.change('type', value)}
        />
      )}
      {type === 'pickup' && (
        <Card title="Pickup">
          <AddressField form={form} name="pickup_address" label="Pickup address" />
          <DateTimeField form={form} name="pickup_window_start" label="Window starts" />
          <DateTimeField form={form} name="pickup_window_end" label="Window ends" />
        </Card>
      )}
    </>
  );
}
