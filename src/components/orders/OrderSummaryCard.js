import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { joinWithDots } from '../../utils/format';
import { ORDER_TYPES } from '../../utils/labels';
import { customerName, isOverdue } from '../../utils/orders';
import AppText, { Hint } from '../AppText';
import { OverdueBadge, PendingBadge } from '../Badge';
import CallButton from '../CallButton';
import Card from '../Card';
import Fact from '../Fact';
import { Column, Row } from '../Layout';
import Touchable from '../Touchable';

export default function OrderSummaryCard({ order, now }) {
  const navigation = useNavigation();
  const { branchName, calendar, format } = useProfile();
  const { customer, pickup_address, pickup_window_start, pickup_window_end } = order;
  const isLate = isOverdue(order, now);
  const pickupWindow =
    pickup_window_end && calendar.window(pickup_window_start, pickup_window_end, now);

  return (
    <Card>
      <Row>
        <Touchable
          disabled={!customer}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          style={styles.customer}
        >
          <AppText bold>{customerName(order)}</AppText>
          <Hint>{joinWithDots(branchName(order.branch_id), ORDER_TYPES[order.type].label)}</Hint>
        </Touchable>
        {order.isPending && <PendingBadge />}
        {customer && <CallButton phone={customer.phone} />}
      </Row>
      <Column gap="sm">
        <Row>
          <Column fill>
            <Fact icon="clock-o" color={isLate ? 'danger' : undefined}>
              {calendar.due(order.due_at, now)}
            </Fact>
          </Column>
          {isLate && <OverdueBadge />}
        </Row>
        <Fact icon="phone">{customer && format.phone(customer.phone)}</Fact>
        <Fact icon="shopping-basket">
          {pickup_address && `Collect from ${pickup_address}\n${pickupWindow}`}
        </Fact>
        <Fact icon="truck">{order.delivery_address && `Deliver to ${order.delivery_address}`}</Fact>
        <Fact icon="tag">{order.tag_code && `Tag ${order.tag_code}`}</Fact>
        <Fact icon="user-o">{customer?.notes}</Fact>
        <Fact icon="sticky-note-o">{order.notes}</Fact>
        <Fact icon="ban">{order.cancel_reason && `Cancelled: ${order.cancel_reason}`}</Fact>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ customer: { flex: 1, gap: 2 } });
