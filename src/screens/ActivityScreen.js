import ActivityFeed from '../components/ActivityFeed';
import Card from '../components/Card';
import Page from '../components/Page';
import Screen from '../components/Screen';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNow } from '../hooks/useNow';

export default function ActivityScreen() {
  const now = useNow();
  useLiveUpdates({ branchId: null });

  return (
    <Screen title="Activity">
      <Page>
        <Card title="In your branches">
          <ActivityFeed branchId={null} now={now} />
        </Card>
      </Page>
    </Screen>
  );
}
