import { useState } from 'react';
import OrderForm from '../components/orderForm/OrderForm';
import QueryScreen from '../components/QueryScreen';
import { useProfile } from '../context/ProfileContext';
import { useOrder } from '../hooks/useOrders';
import { draftOfOrder } from '../utils/orderDraft';

export default function EditOrderScreen({ route }) {
  const { business, serverNow } = useProfile();
  const query = useOrder(route.params.orderId);
  const [reloads, setReloads] = useState(0);

  async function reload() {
    await query.refetch();
    setReloads(reloads + 1);
  }
  return (
    <QueryScreen title="Edit order" query={query}>
      {(order) => (
        <OrderForm
          key={reloads}
          order={order}
          draft={draftOfOrder(order, business, serverNow())}
          onReload={reload}
        />
      )}
    </QueryScreen>
  );
}
