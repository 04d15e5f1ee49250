import { useState } from 'react';
import AddButton from '../components/AddButton';
import ChipRow from '../components/ChipRow';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import Toolbar from '../components/Toolbar';
import { useProfile } from '../context/ProfileContext';
import { useCustomerList } from '../hooks/useCustomers';
import { useSearch } from '../hooks/useSearch';

const VIEWS = [
  { value: false, label: 'Current' },
  { value: true, label: 'Archived' },
];

function emptyWords({ search, archived }) {
  if (search)
    return { title: 'No customers match', message: 'Check the spelling, or try fewer letters.' };
  if (archived) return { title: 'No archived customers' };
  return {
    title: 'No customers yet',
    message: 'Tap + to add one, or add them as you take an order.',
  };
}

export default function CustomersScreen({ navigation }) {
  const { format } = useProfile();
  const search = useSearch();
  const [archived, setArchived] = useState(false);
  const filter = { ...search.filter, archived };
  const query = useCustomerList(filter);

  return (
    <Screen title="Customers">
      <Toolbar>
        <SearchBox search={search} label="Search customers" placeholder="Name or phone" />
        <ChipRow label="Show" options={VIEWS} value={archived} onChange={setArchived} />
      </Toolbar>
      <List
        query={query}
        renderRow={({ id, name, phone }) => (
          <ListRow
            title={name}
            detail={format.phone(phone)}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
          />
        )}
        empty={<EmptyState icon="address-book-o" {...emptyWords(filter)} />}
      />
      <AddButton label="New customer" onPress={() => navigation.navigate('CustomerForm')} />
    </Screen>
  );
}
