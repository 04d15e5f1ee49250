import { View } from 'react-native';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import Fact from '../Fact';
import LinkRow from '../LinkRow';
import ExplainedCard from './ExplainedCard';

const WORST_FIRST = [
  ['overdue_not_ready', 'Overdue, not ready', 'exclamation-circle', 'danger'],
  ['overdue_awaiting_delivery', 'Overdue, awaiting delivery', 'truck', 'danger'],
  ['overdue_awaiting_collection', 'Overdue, awaiting collection', 'archive', 'danger'],
  ['due_soon', 'Due in 2 hours, not ready', 'clock-o', 'warning'],
  ['late_pickup', 'Pickups past their window', 'shopping-basket', 'warning'],
  ['unassigned_tasks', 'Unassigned tasks', 'user-times', 'warning'],
  ['delivered_unpaid', 'Delivered, unpaid', 'money', 'warning'],
];

export default function AttentionCard({ dashboard: { figures } }) {
  const openOrders = useOpenOrders();
  const rows = WORST_FIRST.filter(([key]) => figures[key].value > 0);

  return (
    <ExplainedCard
      title="Needs attention"
      explanation="What is late or about to be, worst first. An order is overdue once it is open past its due time."
    >
      <View>
        {rows.map(([key, label, icon, color]) => (
          <LinkRow
            key={key}
            icon={icon}
            color={color}
            label={label}
            value={figures[key].value}
            onPress={() => openOrders(label, figures[key])}
          />
        ))}
        <Fact icon="check-circle" color="success">
          {rows.length === 0 && 'All is on track.'}
        </Fact>
      </View>
    </ExplainedCard>
  );
}
