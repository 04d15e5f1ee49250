import { useState } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import LinkRow from '../LinkRow';
import RevenueChart from './RevenueChart';

const PATTERNS = {
  today: { unit: 'hour', tick: 'HH', title: 'HH:mm' },
  '7d': { unit: 'day', tick: 'EEE', title: 'EEE d MMM' },
  '30d': { unit: 'day', tick: 'd', title: 'EEE d MMM' },
};

/** The chart over the value of its tapped bar and, when enlarged, over every bar's value. */
export default function RevenueBars({ dashboard, now, isEnlarged, onShrink }) {
  const { calendar, format } = useProfile();
  const openOrders = useOpenOrders();
  const [tapped, setTapped] = useState(null);

  const { unit, tick, title } = PATTERNS[dashboard.period];
  const bars = dashboard.revenue_bars.map((bar, index) => ({
    ...bar,
    key: `bar ${index}`,
    tick: calendar.show(bar.starts_at, tick),
    title: calendar.show(bar.starts_at, title),
    amount: format.money(bar.value),
  }));
  const current = Math.max(
    0,
    bars.findLastIndex((bar) => Date.parse(bar.starts_at) <= now),
  );
  const chart = { bars, selected: bars[tapped] ? tapped : current, onSelect: setTapped };

  function valueRow(bar) {
    const open = () => {
      onShrink();
      openOrders(`Paid ${bar.title}`, bar);
    };
    return <LinkRow key={bar.key} label={bar.title} value={bar.amount} onPress={open} />;
  }

  return (
    <View>
      <RevenueChart {...chart} height={150} />
      {valueRow(bars[chart.selected])}
      {isEnlarged && (
        <Dialog
          title={`Revenue by ${unit}`}
          action={<Button kind="link" label="Close" onPress={onShrink} />}
          isWide
          onClose={onShrink}
        >
          <RevenueChart {...chart} height={300} />
          {valueRow(bars[chart.selected])}
          <AppText bold>Every {unit}</AppText>
          <View>{bars.map(valueRow)}</View>
        </Dialog>
      )}
    </View>
  );
}
