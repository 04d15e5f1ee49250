import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { lineOfService } from '../../utils/orderDraft';
import { nudgeQuantity } from '../../utils/quantity';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import FieldError from '../forms/FieldError';
import Input from '../forms/Input';
import { useInput } from '../forms/TextField';
import { Column, Divider, Row } from '../Layout';
import ItemLine from './ItemLine';

function Discount({ form }) {
  const { format, manages } = useProfile();
  const [input, error] = useInput(form, 'discount');
  if (!manages && !input.value) return null;

  return (
    <Column gap="sm">
      <Divider />
      <Row>
        <AppText fill>Discount</AppText>
        <Input
          {...input}
          aria-label="Discount"
          inputMode="decimal"
          placeholder={format.money(0)}
          readOnly={!manages}
          style={styles.discount}
        />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

export default function ItemsSection({ form }) {
  const { activeServices, business } = useProfile();
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'items' });

  // Another tap counts one more piece. A weight is typed, so its field takes the focus.
  function add(service) {
    const index = lines.findIndex((line) => line.service_id === service.id);
    const quantity = `items.${index < 0 ? lines.length : index}.quantity`;
    const isWeighed = (lines[index] ?? service).unit === 'kg';

    if (index < 0)
      append(
        lineOfService(service, business),
        isWeighed ? { focusName: quantity } : { shouldFocus: false },
      );
    else if (isWeighed) form.setFocus(quantity);
    else form.change(quantity, nudgeQuantity(form.getValues(quantity), 'item', 1));
  }

  return (
    <Card title="Items">
      <Row wrap>
        {activeServices.map((service) => (
          <Chip
            key={service.id}
            icon="plus"
            label={service.name}
            aria-label={`Add ${service.name}`}
            onPress={() => add(service)}
          />
        ))}
      </Row>
      <FieldError message={form.errors.lines?.message} />
      {lines.length > 0 && (
        <View>
          {lines.map((line, index) => (
            <ItemLine
              key={line.id}
              form={form}
              index={index}
              line={line}
              onRemove={() => remove(index)}
            />
          ))}
          <Discount form={form} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ discount: { width: 120, textAlign: 'right' } });
