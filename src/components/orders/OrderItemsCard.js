import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../context/ProfileContext';
import { usePayments } from '../../hooks/usePayments';
import { joinWithDots } from '../../utils/format';
import { METHODS } from '../../utils/labels';
import { isOpen, isOwed } from '../../utils/orders';
import ActionButton from '../ActionButton';
import AppText, { Caption, Hint } from '../AppText';
import Button from '../Button';
import Card from '../Card';
import { Column, Divider, Row } from '../Layout';

const Line = ({ label, amount }) => (
  <Row top>
    <AppText fill>{label}</AppText>
    <AppText>{amount}</AppText>
  </Row>
);

function paymentState(order) {
  const { paid, isPaymentPending, payments } = order;
  if (paid) return { color: 'success', label: isPaymentPending ? 'Paid (pending)' : 'Paid' };
  if (isOwed(order)) return { color: 'warning', label: 'Unpaid' };
  return { color: 'muted', label: payments.length > 0 ? 'Refunded' : 'Not charged' };
}

export default function OrderItemsCard({ order, now }) {
  const navigation = useNavigation();
  const { calendar, format, manages } = useProfile();
  const { markPaid, undo } = usePayments(order);
  const state = paymentState(order);
  const payment = order.paid && !order.isPaymentPending && order.payments.at(-1);
  const edit = () => navigation.navigate('EditOrder', { orderId: order.id });

  return (
    <Card
      title="Items"
      action={isOpen(order.status) && <Button kind="link" label="Edit" onPress={edit} />}
    >
      <Column gap="sm">
        {order.items.map(({ id, quantity, unit, name, line_total }) => (
          <Line
            key={id}
            label={`${quantity} ${unit === 'kg' ? 'kg' : '×'} ${name}`}
            amount={format.money(line_total)}
          />
        ))}
        {order.discount > 0 && (
          <Line label="Discount" amount={`−${format.money(order.discount)}`} />
        )}
      </Column>
      <Divider />
      <Row>
        <Column fill>
          <Row wrap>
            <AppText variant="heading">Total {format.money(order.total)}</AppText>
            <Hint color={state.color} bold>
              {state.label}
            </Hint>
          </Row>
          {payment && (
            <Caption>
              {joinWithDots(
                METHODS[payment.method].label,
                calendar.when(payment.created_at, now),
                payment.taker_name,
              )}
            </Caption>
          )}
        </Column>
        {isOwed(order) && <ActionButton kind="link" label="Mark paid" onPress={markPaid} />}
        {payment && manages && <ActionButton kind="link" label="Undo payment" onPress={undo} />}
      </Row>
    </Card>
  );
}
