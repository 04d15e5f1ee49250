import { StatusBadge } from '../components/Badge';
import NotesCard from '../components/orders/NotesCard';
import OrderFooter from '../components/orders/OrderFooter';
import OrderItemsCard from '../components/orders/OrderItemsCard';
import OrderSummaryCard from '../components/orders/OrderSummaryCard';
import OrderTasksCard from '../components/orders/OrderTasksCard';
import PhotosCard from '../components/orders/PhotosCard';
import TimelineCard from '../components/orders/TimelineCard';
import Page from '../components/Page';
import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNow } from '../hooks/useNow';
import { useOrder, useWithPending } from '../hooks/useOrders';

export default function OrderDetailScreen({ route }) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const order = useWithPending(query.data);
  const now = useNow();
  useLiveUpdates({ orderId });

  return (
    <QueryScreen title="Order" query={query}>
      {() => (
        <Screen title={order.number} action={<StatusBadge status={order.status} />}>
          <Page query={query}>
            <OrderSummaryCard order={order} now={now} />
            <OrderItemsCard order={order} now={now} />
            <TimelineCard order={order} now={now} />
            <OrderTasksCard order={order} now={now} />
            <PhotosCard order={order} />
            <NotesCard order={order} now={now} />
          </Page>
          <OrderFooter order={order} />
        </Screen>
      )}
    </QueryScreen>
  );
}
