import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useProfile } from '../context/ProfileContext';
import { STATUSES } from '../utils/labels';
import { formatAge, MINUTE } from '../utils/time';
import AppText, { Caption } from './AppText';
import Icon from './Icon';
import { Row } from './Layout';
import { RuledRow } from './LinkRow';

const LOOKS = {
  order_created: { icon: 'plus', color: 'primary' },
  order_edited: { icon: 'pencil', color: 'muted' },
  order_stepped_back: { icon: 'undo', color: 'warning' },
  order_paid: { icon: 'money', color: 'success' },
  payment_undone: { icon: 'money', color: 'warning' },
  note_added: { icon: 'sticky-note-o', color: 'muted' },
  photo_added: { icon: 'camera', color: 'muted' },
};
const TASK_LOOK = { icon: 'check-square-o', color: 'purple' };

export default memo(function EventRow({ event, now }) {
  const navigation = useNavigation();
  const { format } = useProfile();
  const { icon, color } = LOOKS[event.kind] ?? STATUSES[event.status] ?? TASK_LOOK;
  const [before, ...after] = format.event(event.message).split(event.order_number);
  const isFresh = now - Date.parse(event.created_at) < MINUTE;

  return (
    <RuledRow onPress={() => navigation.navigate('OrderDetail', { orderId: event.order_id })}>
      <Row>
        <Icon name={icon} color={color} width={22} />
        <AppText variant="small" fill>
          {before}
          <AppText variant="small" color="primary" bold>
            {event.order_number}
          </AppText>
          {after.join(event.order_number)}
        </AppText>
        <Caption>{isFresh ? 'now' : formatAge(event.created_at, now)}</Caption>
      </Row>
    </RuledRow>
  );
});
