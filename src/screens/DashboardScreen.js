import { useRef } from 'react';
import BranchChips from '../components/BranchChips';
import Button from '../components/Button';
import DashboardCards from '../components/dashboard/DashboardCards';
import LiveMark from '../components/dashboard/LiveMark';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useDashboard } from '../hooks/useDashboard';

export default function DashboardScreen({ navigation }) {
  const { query, period, branchId, choose } = useDashboard();
  const page = useRef(null);

  function chooseBranch(id) {
    choose({ branchId: id });
    page.current.scrollTo({ y: 0 });
  }

  return (
    <Screen title="Dashboard" isWide action={<LiveMark query={query} />}>
      <Page ref={page} query={query} isWide>
        <BranchChips value={branchId} onChange={chooseBranch} />
        <QueryState query={query}>
          {(dashboard) =>
            dashboard.has_orders ? (
              <DashboardCards
                dashboard={dashboard}
                period={period}
                branchId={branchId}
                onChoosePeriod={(chosen) => choose({ period: chosen })}
                onChooseBranch={chooseBranch}
              />
            ) : (
              <EmptyState icon="shopping-basket" title="No orders yet — create the first one">
                <Button
                  label="Create order"
                  kind="primary"
                  onPress={() => navigation.navigate('NewOrder', branchId ? { branchId } : {})}
                />
              </EmptyState>
            )
          }
        </QueryState>
      </Page>
    </Screen>
  );
}
