import { useProfile } from '../../context/ProfileContext';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { PERIODS } from '../../utils/labels';
import { Hint } from '../AppText';
import { Column } from '../Layout';
import Touchable from '../Touchable';
import BarRow from './BarRow';
import ExplainedCard from './ExplainedCard';

export default function TopServicesCard({ dashboard: { top_services: services, period } }) {
  const { format } = useProfile();
  const openOrders = useOpenOrders();

  return (
    <ExplainedCard
      title="Top services"
      explanation="Line totals, before discount, of the uncancelled orders created in the period."
    >
      <Column>
        {services.length === 0 && <Hint>Nothing was booked in this period.</Hint>}
        {services.map((service) => (
          <Touchable
            key={service.service_id}
            onPress={() => openOrders(`${service.name}, ${PERIODS[period].label}`, service)}
          >
            <BarRow
              label={service.name}
              text={format.money(service.value)}
              value={service.value}
              most={services[0].value}
            />
          </Touchable>
        ))}
      </Column>
    </ExplainedCard>
  );
}
