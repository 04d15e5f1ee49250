import { Caption } from '../AppText';

const ARROWS = { 1: '▲', 0: '±', '-1': '▼' };

export default function Trend({ trend, against }) {
  if (!trend) return <Caption>No comparison yet</Caption>;
  return (
    <Caption>
      <Caption color={trend.isGood ? 'success' : 'warning'} bold>
        {ARROWS[trend.direction]} {trend.text}
      </Caption>{' '}
      {against}
    </Caption>
  );
}
