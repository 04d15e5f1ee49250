import ActionButton from '../components/ActionButton';
import AppText, { Hint } from '../components/AppText';
import Badge, { PendingBadge } from '../components/Badge';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import { Row } from '../components/Layout';
import Page from '../components/Page';
import Screen from '../components/Screen';
import { useNotices } from '../context/NoticeContext';
import { useProfile } from '../context/ProfileContext';
import { useQueue } from '../context/QueueContext';
import { useQueueEntries } from '../hooks/useOrders';
import { describeChange } from '../utils/changes';

const KEEPS_FAILING = 2;
const DISCARD = {
  title: 'Discard this change?',
  message: 'It will not be sent again.',
  action: 'Discard',
  kind: 'danger',
};

function ChangeCard({ entry, onOpenOrder }) {
  const queue = useQueue();
  const { confirm } = useNotices();
  const { format } = useProfile();
  const discard = async () => (await confirm(DISCARD)) && queue.remove(entry.id);

  return (
    <Card
      title={entry.orderNumber}
      action={entry.refusal ? <Badge label="Not applied" color="warning" /> : <PendingBadge />}
    >
      <AppText selectable>{describeChange(entry, format)}</AppText>
      {entry.refusal && (
        <>
          <Hint color="warning">{entry.refusal}</Hint>
          <Row>
            <Button fill label="Open order" onPress={onOpenOrder} />
            <ActionButton fill label="Dismiss" onPress={() => queue.remove(entry.id)} />
          </Row>
        </>
      )}
      {!entry.refusal && entry.failures >= KEEPS_FAILING && (
        <>
          <Hint>
            This has not got through yet. It is tried again by itself, and later changes wait behind
            it.
          </Hint>
          <Row>
            <ActionButton fill label="Retry" onPress={queue.retry} />
            <ActionButton fill label="Discard" kind="danger" onPress={discard} />
          </Row>
        </>
      )}
    </Card>
  );
}

export default function ChangesScreen({ navigation }) {
  const entries = useQueueEntries();
  return (
    <Screen title="Waiting changes">
      <Page>
        {entries.length === 0 && <EmptyState icon="check-circle" title="Nothing is waiting" />}
        {entries.map((entry) => (
          <ChangeCard
            key={entry.id}
            entry={entry}
            onOpenOrder={() => navigation.navigate('OrderDetail', { orderId: entry.orderId })}
          />
        ))}
      </Page>
    </Screen>
  );
}
