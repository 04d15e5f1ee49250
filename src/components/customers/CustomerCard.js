import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../context/ProfileContext';
import { useSaveCustomer } from '../../hooks/useCustomers';
import { useDeleteCustomer } from '../../hooks/useDeleteCustomer';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import CallButton from '../CallButton';
import Card from '../Card';
import Fact from '../Fact';
import { Column, Row } from '../Layout';

function ManageButtons({ customer }) {
  const save = useSaveCustomer();
  const remove = useDeleteCustomer(customer);
  const { id, archived } = customer;

  return (
    <Row>
      <ActionButton
        fill
        label={archived ? 'Restore' : 'Archive'}
        onPress={() => save(id, { archived: !archived })}
      />
      <ActionButton fill label="Delete" kind="danger" onPress={remove} />
    </Row>
  );
}

export default function CustomerCard({ customer }) {
  const navigation = useNavigation();
  const { format, manages } = useProfile();
  const startOrder = () => navigation.navigate('NewOrder', { customerId: customer.id });

  return (
    <Card>
      <Row>
        <AppText variant="heading" fill>
          {customer.name}
        </AppText>
        {customer.archived && <Badge label="Archived" />}
        <CallButton phone={customer.phone} />
      </Row>
      <Column gap="sm">
        <Fact icon="phone">{format.phone(customer.phone)}</Fact>
        <Fact icon="envelope-o">{customer.email}</Fact>
        {customer.addresses.map((address, index) => (
          <Fact key={index} icon="map-marker">
            {address}
          </Fact>
        ))}
        <Fact icon="sticky-note-o">{customer.notes}</Fact>
      </Column>
      <Column gap="sm">
        {!customer.archived && (
          <Button label="New order" icon="plus" kind="primary" onPress={startOrder} />
        )}
        {manages && <ManageButtons customer={customer} />}
      </Column>
    </Card>
  );
}
