import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { useProfile } from '../../context/ProfileContext';
import { useEnqueue } from '../../hooks/useEnqueue';
import { moveChange } from '../../utils/changes';
import { joinWithDots } from '../../utils/format';
import { STATUSES } from '../../utils/labels';
import { timelineOf } from '../../utils/orders';
import ActionButton from '../ActionButton';
import { Caption, Hint } from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Dialog from '../Dialog';
import Icon from '../Icon';
import { Column, Row } from '../Layout';

function Step({ status, isReached, event, now }) {
  const { calendar } = useProfile();
  const { label, color } = STATUSES[status];
  const whoAndWhen = event && joinWithDots(calendar.when(event.created_at, now), event.actor_name);

  return (
    <Row>
      <Icon
        name={isReached ? 'check-circle' : 'circle-o'}
        color={isReached ? color : 'muted'}
        size={18}
        width={20}
      />
      <Hint color={isReached ? 'text' : 'muted'} bold={isReached}>
        {label}
      </Hint>
      {isReached && (
        <Caption fill style={styles.end}>
          {whoAndWhen ?? 'Not sent yet'}
        </Caption>
      )}
    </Row>
  );
}

function HistoryModal({ order, now, onClose }) {
  const { calendar, format } = useProfile();
  return (
    <Dialog title={`History of ${order.number}`} onClose={onClose}>
      {order.events.map(({ id, message, created_at }) => (
        <Column key={id} gap="none">
          <Hint color="text">{format.event(message)}</Hint>
          <Caption>{calendar.when(created_at, now)}</Caption>
        </Column>
      ))}
      <Button label="Close" onPress={onClose} />
    </Dialog>
  );
}

export default function TimelineCard({ order, now }) {
  const { confirm } = useNotices();
  const { enqueue } = useEnqueue();
  const [showsHistory, setShowsHistory] = useState(false);
  const back = order.moves[order.status]?.back;

  async function stepBack() {
    const title = `Move this order back to ${STATUSES[back].label.toLowerCase()}?`;
    if (await confirm({ title, action: 'Step back', dismissLabel: 'Leave it' })) {
      await enqueue(moveChange(order, back));
    }
  }

  const actions = (
    <Row gap="lg">
      <Button kind="link" label="History" onPress={() => setShowsHistory(true)} />
      {back && <ActionButton kind="link" label="Step back" onPress={stepBack} />}
    </Row>
  );
  return (
    <Card title="Timeline" action={actions}>
      {timelineOf(order).map((step) => (
        <Step key={step.status} {...step} now={now} />
      ))}
      {showsHistory && (
        <HistoryModal order={order} now={now} onClose={() => setShowsHistory(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'right' } });
