import { useOpenOrders } from '../../hooks/useOpenOrders';
import { formatHours, formatShare } from '../../utils/format';
import { PERIODS, STATUSES } from '../../utils/labels';
import { isOpen } from '../../utils/orders';
import { Hint } from '../AppText';
import BarRow from './BarRow';
import ExplainedCard from './ExplainedCard';
import Tile from './Tile';

const Strong = (props) => <Hint color="text" bold {...props} />;

export default function WorkflowCard({ dashboard: { status_hours: hours, figures, period } }) {
  const openOrders = useOpenOrders();
  const statuses = Object.keys(STATUSES).filter(isOpen);
  const most = Math.max(...Object.values(hours));
  const slowest = statuses.find((status) => hours[status] === most);

  return (
    <ExplainedCard
      title="Where the hours go"
      explanation="Average time in each status, over orders delivered in the period. Turnaround runs from creation to delivery."
    >
      {statuses.map((status) => (
        <BarRow
          key={status}
          {...STATUSES[status]}
          text={formatHours(hours[status])}
          value={hours[status]}
          most={most}
        />
      ))}
      {slowest ? (
        <Tile
          basis="auto"
          onPress={() => openOrders(`Delivered, ${PERIODS[period].label}`, figures.ready_on_time)}
        >
          <Hint color="text">
            Orders wait longest in <Strong>{STATUSES[slowest].label}</Strong>.{' '}
            <Strong>{formatShare(figures.ready_on_time.value)}</Strong> were ready by their due
            time.
          </Hint>
        </Tile>
      ) : (
        <Hint>No order was delivered in this period.</Hint>
      )}
    </ExplainedCard>
  );
}
