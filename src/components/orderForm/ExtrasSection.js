import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import AppText from '../AppText';
import Card, { TouchableCard } from '../Card';
import TextField from '../forms/TextField';
import Icon from '../Icon';
import { Row } from '../Layout';
import AddressField from './AddressField';
import TagField from './TagField';

/** Folded away until it is needed, since most walk-ins use none of it. */
export default function ExtrasSection({ form, tagPhoto, onTagPhoto }) {
  const [type, ...texts] = useWatch({
    control: form.control,
    name: ['type', 'delivery_address', 'tag_code', 'notes'],
  });
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (type === 'pickup' || texts.some(Boolean))) setOpen(true);

  if (!isOpen) {
    return (
      <TouchableCard onPress={() => setOpen(true)}>
        <Row>
          <Icon name="plus" color="primary" size={14} />
          <AppText variant="small" color="primary" bold>
            Delivery address, tag or notes
          </AppText>
        </Row>
      </TouchableCard>
    );
  }
  return (
    <Card title="Details">
      <AddressField
        form={form}
        name="delivery_address"
        label="Delivery address"
        placeholder="None: collected at the counter"
      />
      <TagField form={form} photo={tagPhoto} onPhoto={onTagPhoto} />
      <TextField form={form} name="notes" label="Notes" multiline />
    </Card>
  );
}
