import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { useWithPending } from '../../hooks/useOrders';
import { joinWithDots } from '../../utils/format';
import { customerName, isOverdue } from '../../utils/orders';
import { formatAge } from '../../utils/time';
import AppText, { Hint } from '../AppText';
import { OverdueBadge, PendingBadge, StatusBadge } from '../Badge';
import { TouchableCard } from '../Card';
import Icon from '../Icon';
import { Row } from '../Layout';

export default memo(function OrderRow({ row, now }) {
  const navigation = useNavigation();
  const { calendar, format } = useProfile();
  const order = useWithPending(row);
  const isLate = isOverdue(order, now);
  const dueColor = isLate ? 'danger' : 'muted';
  const isOwed = order.status === 'delivered' && !order.paid;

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
        <Hint color={isOwed ? 'warning' : 'muted'}>
          {joinWithDots(format.money(order.total), isOwed && 'unpaid')}
        </Hint>
      </Row>
      <Row spread>
        <Row gap="xs">
          <Icon name="clock-o" size={14} color={dueColor} />
          <Hint color={dueColor}>
            {isLate ? `Due ${formatAge(order.due_at, now)} ago` : calendar.when(order.due_at, now)}
          </Hint>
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
