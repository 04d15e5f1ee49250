import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { useWithPending } from '../../hooks/useOrders';
import { joinWithDots } from '../../utils/format';
import { customerName, isOverdue, isOwed } from '../../utils/orders';
import { formatAge } from '../../utils/time';
import AppText, { Hint } from '../AppText';
import { OverdueBadge, PendingBadge, StatusBadge } from '../Badge';
import { TouchableCard } from '../Card';
import Icon from '../Icon';
import { Row } from '../Layout';

function timeInWords(order, calendar, now) {
  const { status, due_at, delivered_at } = order;
  if (status === 'delivered' && delivered_at) return calendar.delivered(delivered_at, now);
  return isOverdue(order, now) ? `Due ${formatAge(due_at, now)} ago` : calendar.when(due_at, now);
}

export default memo(function OrderRow({ row, now }) {
  const navigation = useNavigation();
  const { calendar, format } = useProfile();
  const order = useWithPending(row);
  const isLate = isOverdue(order, now);
  const dueColor = isLate ? 'danger' : 'muted';
  const isDebt = order.status === 'delivered' && isOwed(order);

  return (
    <TouchableCard onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Row wrap spread>
        <AppText bold>{order.number}</AppText>
        <Row gap="xs" wrap style={styles.shrinks}>
          {order.isPending && <PendingBadge />}
          {isLate && <OverdueBadge />}
          <StatusBadge status={order.status} />
        </Row>
      </Row>
      <Row>
        <AppText fill numberOfLines={1}>
          {customerName(order)}
        </AppText>
        <Hint color={isDebt ? 'warning' : 'muted'}>
          {joinWithDots(format.money(order.total), isDebt && 'unpaid')}
        </Hint>
      </Row>
      <Row spread>
        <Row gap="xs">
          <Icon name="clock-o" size={14} color={dueColor} />
          <Hint color={dueColor}>{timeInWords(order, calendar, now)}</Hint>
        </Row>
        {order.assignee_name && (
          <Row gap="xs" style={styles.shrinks}>
            <Icon name="user-o" size={12} />
            <Hint numberOfLines={1} style={styles.shrinks}>
              {order.assignee_name}
            </Hint>
          </Row>
        )}
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
