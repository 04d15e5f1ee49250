import { useProfile } from '../../context/ProfileContext';
import { DASH } from '../../utils/format';
import ExplainedCard from './ExplainedCard';
import Table from './Table';

export default function BranchesCard({ dashboard, onChooseBranch }) {
  const { format } = useProfile();
  const rows = dashboard.branches.map(
    ({ branch_id, name, open, overdue, revenue, turnaround_hours }) => ({
      key: branch_id,
      name,
      cells: [open, overdue, format.roundMoney(revenue), turnaround_hours?.toFixed(1) ?? DASH],
      onPress: () => onChooseBranch(branch_id),
    }),
  );

  return (
    <ExplainedCard
      title="Branches"
      explanation="Open and overdue orders now, then the period's revenue and turnaround in hours. Tap a branch to see it alone."
    >
      <Table headings={['Branch', 'Open', 'Overdue', 'Revenue', 'Hours']} rows={rows} />
    </ExplainedCard>
  );
}
