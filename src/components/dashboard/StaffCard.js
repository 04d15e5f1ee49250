import { useOpenOrders } from '../../hooks/useOpenOrders';
import { DASH } from '../../utils/format';
import ExplainedCard from './ExplainedCard';
import Table from './Table';

export default function StaffCard({ dashboard }) {
  const openOrders = useOpenOrders();
  const rows = dashboard.staff.map((person) => {
    const { user_id, name, done_today, overdue, on_time, due } = person;
    return {
      key: String(user_id),
      name: name ?? 'Unassigned',
      cells: user_id
        ? [done_today, overdue, due > 0 ? `${on_time} of ${due}` : DASH]
        : [DASH, overdue, DASH],
      onPress: () => openOrders(name ? `Tasks of ${name}` : 'Unassigned tasks', person),
    };
  });

  return (
    <ExplainedCard
      title="Staff"
      explanation="On time is tasks done by their due time, out of those due so far in the period. Tap a person for their unfinished work."
    >
      <Table headings={['Name', 'Done today', 'Overdue', 'On time']} rows={rows} />
    </ExplainedCard>
  );
}
