import OrderForm from '../components/orderForm/OrderForm';
import SetupGuide from '../components/orderForm/SetupGuide';
import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import { useProfile } from '../context/ProfileContext';
import { useCustomer } from '../hooks/useCustomers';
import { useDraftKeeper } from '../hooks/useDraftKeeper';
import { usePreferences } from '../hooks/useStoredValue';
import { newDraft } from '../utils/orderDraft';

export default function NewOrderScreen({ navigation, route }) {
  const { customerId, branchId: askedBranchId } = route.params ?? {};
  const { activeBranches, activeServices, serverNow } = useProfile();
  const customer = useCustomer(customerId);
  const keeper = useDraftKeeper(customerId ?? 'order');
  const [lastUsed, remember] = usePreferences('orderForm');

  if (activeBranches.length === 0 || activeServices.length === 0) {
    return (
      <Screen title="New order">
        <SetupGuide />
      </Screen>
    );
  }
  if (customerId && !customer.data) return <QueryScreen title="New order" query={customer} />;
  if (!keeper || !lastUsed) return <Screen title="New order" />;

  const branchIds = activeBranches.map((branch) => branch.id);
  const branchId = [askedBranchId, lastUsed.branchId, ...branchIds].find((id) =>
    branchIds.includes(id),
  );
  const showOrder = (orderId) => navigation.replace('OrderDetail', { orderId });

  function onSaved(order) {
    remember({ branchId: order.branch_id });
    showOrder(order.id);
  }
  const draft = newDraft({ branchId, customer: customer.data, now: serverNow() });
  return <OrderForm draft={draft} keeper={keeper} onSaved={onSaved} onReload={showOrder} />;
}
