import AddButton from '../components/AddButton';
import BranchChips from '../components/BranchChips';
import Button from '../components/Button';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import EmptyState from '../components/EmptyState';
import { Row } from '../components/Layout';
import List from '../components/List';
import OrderRow from '../components/orders/OrderRow';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import Toolbar from '../components/Toolbar';
import { useProfile } from '../context/ProfileContext';
import { useNow } from '../hooks/useNow';
import { useOrderFilter } from '../hooks/useOrderFilter';
import { useOrderList } from '../hooks/useOrders';
import { joinWithDots } from '../utils/format';
import { ORDER_VIEWS } from '../utils/orderViews';

function Filters({ filter, figureLabel, view, clearFigure, chooseView, chooseBranch }) {
  const { branchName } = useProfile();
  if (figureLabel) {
    const label = joinWithDots(figureLabel, branchName(filter.branch_id));
    return (
      <Row>
        <Chip
          label={label}
          aria-label={`Clear filter: ${label}`}
          icon="times"
          isOn
          onPress={clearFigure}
        />
      </Row>
    );
  }
  return (
    <>
      <ChipRow label="Status" options={ORDER_VIEWS} value={view} onChange={chooseView} />
      <BranchChips value={filter.branch_id} onChange={chooseBranch} />
    </>
  );
}

export default function OrdersScreen({ navigation }) {
  const choices = useOrderFilter();
  const { filter, search, reverse } = choices;
  const query = useOrderList(filter);
  const now = useNow();
  const [sortLabel, sortIcon] = filter.latest_first
    ? ['Due latest', 'sort-amount-desc']
    : ['Due soonest', 'sort-amount-asc'];
  const empty = filter.search
    ? {
        icon: 'search',
        title: 'No orders match',
        message: 'Check the spelling, or try fewer letters.',
      }
    : {
        icon: 'list-alt',
        title: 'No orders here',
        message: 'Choose another filter, or tap + to create one.',
      };

  return (
    <Screen
      title="Orders"
      action={<Button kind="link" label={sortLabel} icon={sortIcon} onPress={reverse} />}
    >
      <Toolbar>
        <SearchBox search={search} label="Search orders" placeholder="Number, name, phone or tag" />
        <Filters {...choices} />
      </Toolbar>
      <List
        query={query}
        renderRow={(row) => <OrderRow row={row} now={now} />}
        empty={<EmptyState {...empty} />}
      />
      <AddButton
        label="New order"
        onPress={() => navigation.navigate('NewOrder', { branchId: filter.branch_id })}
      />
    </Screen>
  );
}
