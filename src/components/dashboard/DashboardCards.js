import { useWindowDimensions } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { PERIODS, toOptions } from '../../utils/labels';
import { Column, Row } from '../Layout';
import Segments from '../Segments';
import ActivityCard from './ActivityCard';
import AttentionCard from './AttentionCard';
import BranchesCard from './BranchesCard';
import HeadlineTiles from './HeadlineTiles';
import RevenueCard from './RevenueCard';
import StaffCard from './StaffCard';
import TodayCard from './TodayCard';
import TopServicesCard from './TopServicesCard';
import WorkflowCard from './WorkflowCard';

function PeriodChoice({ period, onChoosePeriod }) {
  return (
    <Segments
      label="Period"
      options={toOptions(PERIODS)}
      value={period}
      onChange={onChoosePeriod}
    />
  );
}

const NOW = [AttentionCard, TodayCard];
const MONEY = [PeriodChoice, RevenueCard, TopServicesCard, WorkflowCard];
const TABLES = [BranchesCard, StaffCard];

function columnsFor(width) {
  if (width >= 1180) return [[...NOW, ...TABLES], MONEY, [ActivityCard]];
  if (width >= 760)
    return [
      [...NOW, ActivityCard],
      [...MONEY, ...TABLES],
    ];
  return [[...NOW, ...MONEY, ...TABLES, ActivityCard]];
}

export default function DashboardCards(props) {
  const now = useNow();
  const columns = columnsFor(useWindowDimensions().width);

  return (
    <>
      <HeadlineTiles dashboard={props.dashboard} now={now} perRow={columns.length > 1 ? 4 : 2} />
      <Row top gap="md">
        {columns.map((cards, column) => (
          <Column key={column} fill gap="md">
            {cards.map((Part, position) => (
              <Part key={position} now={now} {...props} />
            ))}
          </Column>
        ))}
      </Row>
    </>
  );
}
