import AppText, { Hint } from '../components/AppText';
import Button from '../components/Button';
import CustomerCard from '../components/customers/CustomerCard';
import { Column } from '../components/Layout';
import List from '../components/List';
import OrderRow from '../components/orders/OrderRow';
import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import { useProfile } from '../context/ProfileContext';
import { useCustomer } from '../hooks/useCustomers';
import { useNow } from '../hooks/useNow';
import { useOrderList } from '../hooks/useOrders';
import { joinWithDots, plural } from '../utils/format';

function Header({ customer }) {
  const { format } = useProfile();
  const { order_count, booked, unpaid } = customer;
  return (
    <Column gap="lg">
      <CustomerCard customer={customer} />
      <Column>
        <AppText variant="heading">Order history</AppText>
        <Hint>
          {joinWithDots(
            plural(order_count, 'order'),
            `${format.money(booked)} in all`,
            unpaid > 0 && `${format.money(unpaid)} unpaid`,
          )}
        </Hint>
      </Column>
    </Column>
  );
}

export default function CustomerDetailScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { manages } = useProfile();
  const query = useCustomer(customerId);
  const orders = useOrderList({ customer_id: customerId, latest_first: true });
  const now = useNow();
  const edit = () => navigation.navigate('CustomerForm', { customerId });

  return (
    <QueryScreen title="Customer" query={query}>
      {(customer) => (
        <Screen
          title="Customer"
          action={manages && <Button kind="link" label="Edit" onPress={edit} />}
        >
          <List
            query={orders}
            header={<Header customer={customer} />}
            renderRow={(row) => <OrderRow row={row} now={now} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
