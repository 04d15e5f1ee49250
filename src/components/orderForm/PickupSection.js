import { useWatch } from 'react-hook-form';
import { ORDER_TYPES, toOptions } from '../../utils/labels';
import { timesAfterPickup } from '../../utils/orderDraft';
import Card from '../Card';
import DateTimeField from '../forms/DateTimeField';
import Segments from '../Segments';
import AddressField from './AddressField';

export default function PickupSection({ form, canChangeType }) {
  const type = useWatch({ control: form.control, name: 'type' });

  function followStart(start) {
    const times = timesAfterPickup(form.getValues(), start);
    for (const [name, time] of Object.entries(times)) form.change(name, time);
  }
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
          <DateTimeField
            form={form}
            name="pickup_window_start"
            label="Window starts"
            onChange={followStart}
          />
          <DateTimeField form={form} name="pickup_window_end" label="Window ends" />
        </Card>
      )}
    </>
  );
}
