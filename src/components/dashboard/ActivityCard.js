import ActivityFeed from '../ActivityFeed';
import ExplainedCard from './ExplainedCard';

export default function ActivityCard({ branchId, now }) {
  return (
    <ExplainedCard
      title="Live activity"
      explanation="The last 50 things that happened. Tap one to open its order."
    >
      <ActivityFeed branchId={branchId} now={now} />
    </ExplainedCard>
  );
}
