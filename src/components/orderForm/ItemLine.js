import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { colors, radius, space } from '../../theme';
import { DASH } from '../../utils/format';
import { UNITS } from '../../utils/labels';
import { priceLine } from '../../utils/orderInput';
import { nudgeQuantity } from '../../utils/quantity';
import AppText, { Caption } from '../AppText';
import FieldError from '../forms/FieldError';
import Input from '../forms/Input';
import TextField, { useInput } from '../forms/TextField';
import Icon from '../Icon';
import { Column, Row } from '../Layout';
import Touchable from '../Touchable';

const Nudge = ({ icon, label, ...props }) => (
  <Touchable aria-label={label} style={styles.nudge} {...props}>
    <Icon name={icon} color="primary" size={15} />
  </Touchable>
);

function Stepper({ line: { name, unit }, input, onRemove }) {
  const less = nudgeQuantity(input.value, unit, -1);
  return (
    <Row gap="none" style={[styles.stepper, input.isInvalid && styles.invalid]}>
      {less ? (
        <Nudge icon="minus" label={`Less ${name}`} onPress={() => input.onChangeText(less)} />
      ) : (
        <Nudge icon="trash-o" label={`Remove ${name}`} guardsDoubleTap onPress={onRemove} />
      )}
      <Input
        {...input}
        aria-label={`${name} ${unit === 'kg' ? 'weight in kg' : 'quantity'}`}
        inputMode={unit === 'kg' ? 'decimal' : 'numeric'}
        selectTextOnFocus
        style={styles.quantity}
      />
      <Nudge
        icon="plus"
        label={`More ${name}`}
        onPress={() => input.onChangeText(nudgeQuantity(input.value, unit, 1))}
      />
    </Row>
  );
}

export default function ItemLine({ form, index, line, onRemove }) {
  const { business, format, manages } = useProfile();
  const [isRepricing, setRepricing] = useState(false);
  const [quantity, quantityError] = useInput(form, `items.${index}.quantity`);
  const [typedPrice, priceError] = useInput(form, `items.${index}.price`);
  const { price, total } = priceLine(
    { ...line, quantity: quantity.value, price: typedPrice.value },
    business,
  );

  return (
    <Column style={styles.line}>
      <Row wrap>
        <Touchable
          disabled={!manages}
          aria-expanded={isRepricing}
          onPress={() => setRepricing(!isRepricing)}
          style={styles.name}
        >
          <AppText>{line.name}</AppText>
          <Caption color={manages ? 'primary' : 'muted'}>
            {price.error ? DASH : format.money(price.value)} {UNITS[line.unit].short}
          </Caption>
        </Touchable>
        <Row spread style={styles.figures}>
          <Stepper line={line} input={quantity} onRemove={onRemove} />
          <AppText style={styles.total}>{total === null ? DASH : format.money(total)}</AppText>
        </Row>
      </Row>
      <FieldError message={quantityError?.message} />
      {(isRepricing || priceError) && (
        <TextField
          form={form}
          name={`items.${index}.price`}
          label={`${line.name} price`}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  name: { flexGrow: 99, flexBasis: 96 },
  figures: { flexGrow: 1 },
  stepper: { borderWidth: 1, borderColor: colors.inputOutline, borderRadius: radius.control },
  invalid: { borderColor: colors.danger },
  nudge: { alignItems: 'center' },
  quantity: {
    width: 46,
    paddingLeft: 0,
    paddingRight: 0,
    borderWidth: 0,
    textAlign: 'center',
    fontWeight: '600',
  },
  total: { minWidth: 62, textAlign: 'right', fontWeight: '600' },
});
