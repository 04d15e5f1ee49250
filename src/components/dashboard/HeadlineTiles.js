import { useProfile } from '../../context/ProfileContext';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { space } from '../../theme';
import { formatHours } from '../../utils/format';
import { PERIODS } from '../../utils/labels';
import { formatAge } from '../../utils/time';
import { revenueTrend, turnaroundTrend } from '../../utils/trends';
import { Caption, Hint } from '../AppText';
import { TouchableCard } from '../Card';
import FitText, { widthOfFigure } from '../FitText';
import { TileGrid } from './Tile';
import Trend from './Trend';

function Headline({ label, figure, text, color, perRow, children }) {
  const openOrders = useOpenOrders();
  const place = {
    flexGrow: 1,
    flexBasis: `${80 / perRow}%`,
    justifyContent: 'flex-start',
    // A long amount takes a row of its own before it would shrink past reading.
    minWidth: widthOfFigure(String(text).length, 16) + 2 * space.lg,
  };
  return (
    <TouchableCard style={place} onPress={() => openOrders(label, figure)}>
      <Hint>{label}</Hint>
      <FitText color={color}>{text}</FitText>
      {children}
    </TouchableCard>
  );
}

export default function HeadlineTiles({ dashboard: { figures, period }, now, perRow }) {
  const { format } = useProfile();
  const { revenue_today, revenue_week, booked_today, overdue, turnaround_hours } = figures;
  const money = (figure) => ({ figure, perRow, text: format.money(figure.value) });
  const isLate = overdue.value > 0;

  return (
    <TileGrid gap="md">
      <Headline label="Revenue today" {...money(revenue_today)}>
        <Trend trend={revenueTrend(revenue_today)} against="on yesterday" />
        <Caption>{format.money(booked_today.value)} booked</Caption>
      </Headline>
      <Headline label="Revenue this week" {...money(revenue_week)}>
        <Trend trend={revenueTrend(revenue_week)} against="on last week" />
        <Caption>Since Monday</Caption>
      </Headline>
      <Headline
        label="Overdue orders"
        figure={overdue}
        perRow={perRow}
        text={overdue.value}
        color={isLate ? 'danger' : 'text'}
      >
        <Caption>{isLate ? `Oldest ${formatAge(overdue.oldest_at, now)}` : 'None late'}</Caption>
      </Headline>
      <Headline
        label="Avg turnaround"
        figure={turnaround_hours}
        perRow={perRow}
        text={formatHours(turnaround_hours.value)}
      >
        <Trend
          trend={turnaroundTrend(turnaround_hours)}
          against={period === 'today' ? 'on yesterday' : `over ${PERIODS[period].label}`}
        />
      </Headline>
    </TileGrid>
  );
}
