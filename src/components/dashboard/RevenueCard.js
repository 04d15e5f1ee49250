import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { space } from '../../theme';
import { plural } from '../../utils/format';
import { METHODS, PERIODS } from '../../utils/labels';
import { revenueTrend } from '../../utils/trends';
import { Caption } from '../AppText';
import Button from '../Button';
import FitText, { widthOfFigure } from '../FitText';
import LinkRow from '../LinkRow';
import Touchable from '../Touchable';
import ExplainedCard from './ExplainedCard';
import RevenueBars from './RevenueBars';
import Tile, { TileGrid } from './Tile';
import Trend from './Trend';

export default function RevenueCard({ dashboard, now }) {
  const { format } = useProfile();
  const openOrders = useOpenOrders();
  const [isEnlarged, setEnlarged] = useState(false);
  useFocusEffect(useCallback(() => () => setEnlarged(false), []));
  const { revenue_period, unpaid } = dashboard.figures;
  const period = PERIODS[dashboard.period];
  const total = format.money(revenue_period.value);

  return (
    <ExplainedCard
      title="Revenue"
      explanation="Payments taken, less refunds, against the span before up to this time of day. Booked is the value of new orders."
      action={
        <Button
          kind="link"
          icon="expand"
          aria-label="Enlarge chart"
          onPress={() => setEnlarged(true)}
        />
      }
    >
      <Touchable onPress={() => openOrders(`Revenue, ${period.label}`, revenue_period)}>
        <FitText>{total}</FitText>
        <Trend trend={revenueTrend(revenue_period)} against={`on ${period.before}`} />
      </Touchable>
      <RevenueBars
        key={dashboard.period}
        dashboard={dashboard}
        now={now}
        isEnlarged={isEnlarged}
        onShrink={() => setEnlarged(false)}
      />
      <TileGrid>
        {Object.entries(METHODS).map(([method, { label }]) => {
          const figure = dashboard.figures[`revenue_${method}`];
          return (
            <Tile
              key={method}
              basis={widthOfFigure(total.length, 12) + space.lg}
              onPress={() => openOrders(`${label}, ${period.label}`, figure)}
            >
              <Caption>{label}</Caption>
              <FitText size="body" length={total.length}>
                {format.money(figure.value)}
              </FitText>
            </Tile>
          );
        })}
      </TileGrid>
      <LinkRow
        label={`Unpaid, ${plural(unpaid.orders, 'order')}`}
        value={format.money(unpaid.value)}
        onPress={() => openOrders('Unpaid', unpaid)}
      />
    </ExplainedCard>
  );
}
