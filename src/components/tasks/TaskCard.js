import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../context/ProfileContext';
import { callPhone, showOnMap } from '../../services/otherApps';
import { joinWithDots } from '../../utils/format';
import { TASK_KINDS } from '../../utils/labels';
import { isOwed } from '../../utils/orders';
import { addressOf, isUnfinished } from '../../utils/tasks';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Card from '../Card';
import Fact from '../Fact';
import Icon from '../Icon';
import { Column, Row } from '../Layout';
import Touchable from '../Touchable';
import TaskBadges from './TaskBadges';
import TaskButtons from './TaskButtons';

function TripButtons({ phone, address }) {
  return (
    <Row>
      <Column fill>
        <ActionButton label="Call" icon="phone" onPress={() => callPhone(phone)} />
      </Column>
      {address && (
        <Column fill>
          <ActionButton label="Map" icon="map-marker" onPress={() => showOnMap(address)} />
        </Column>
      )}
    </Row>
  );
}

export default function TaskCard({ order, task, now }) {
  const navigation = useNavigation();
  const { calendar, format } = useProfile();
  const { label, icon } = TASK_KINDS[task.kind];
  const title = joinWithDots(label, order.number);
  const isTrip = task.kind === 'pickup' || task.kind === 'delivery';
  const address = addressOf(order, task);
  const toCollect = isTrip && isOwed(order) && `collect ${format.money(order.total)}`;
  const hasWindow = task.kind === 'pickup' && order.pickup_window_end;

  return (
    <Card role="group" aria-label={title}>
      <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
        <Column gap="sm">
          <Row wrap spread>
            <Row>
              <Icon name={icon} color="primary" />
              <AppText bold>{title}</AppText>
            </Row>
            <TaskBadges task={task} now={now} />
          </Row>
          <AppText>{joinWithDots(order.customer.name, toCollect)}</AppText>
          <Fact icon="map-marker">{address}</Fact>
          <Fact icon="calendar-o">
            {hasWindow && calendar.window(order.pickup_window_start, order.pickup_window_end, now)}
          </Fact>
          <Fact icon="clock-o">{calendar.due(task.due_at, now)}</Fact>
          <Fact icon="sticky-note-o" numberOfLines={5}>
            {joinWithDots(order.notes, order.customer.notes)}
          </Fact>
        </Column>
      </Touchable>
      {isUnfinished(task) && (
        <Column gap="sm">
          {isTrip && <TripButtons phone={order.customer.phone} address={address} />}
          <TaskButtons order={order} task={task} />
        </Column>
      )}
    </Card>
  );
}
