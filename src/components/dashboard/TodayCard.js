import { StyleSheet, View } from 'react-native';
import { useOpenOrders } from '../../hooks/useOpenOrders';
import { colors, radius } from '../../theme';
import { STATUSES } from '../../utils/labels';
import { isOpen } from '../../utils/orders';
import { formatAge } from '../../utils/time';
import AppText, { Caption, Hint } from '../AppText';
import Icon from '../Icon';
import { Row } from '../Layout';
import ExplainedCard from './ExplainedCard';
import Tile, { TileGrid } from './Tile';

function CountTile({ label, icon, color, figure, note, chip = label }) {
  const openOrders = useOpenOrders();
  return (
    <Tile onPress={() => openOrders(chip, figure)}>
      <Row gap="xs">
        <Icon name={icon} color={color} size={10} />
        <Hint fill>{label}</Hint>
      </Row>
      <Row spread wrap>
        <AppText variant="figure">{figure.value}</AppText>
        {note && <Caption>{note}</Caption>}
      </Row>
    </Tile>
  );
}

export default function TodayCard({ dashboard: { figures }, now }) {
  const tiles = Object.entries(STATUSES).map(([status, { label, color }]) => {
    const figure = figures[status];
    if (!isOpen(status)) return { label, color, figure, note: 'today', chip: `${label} today` };
    return {
      label,
      color,
      figure,
      note: figure.oldest_at && `oldest ${formatAge(figure.oldest_at, now)}`,
    };
  });

  return (
    <ExplainedCard
      title="Today's orders"
      explanation="Every open order, plus those delivered or cancelled today. Oldest runs from when the order was created."
    >
      <View style={styles.strip} aria-hidden>
        {tiles
          .filter(({ figure }) => figure.value > 0)
          .map(({ label, color, figure }) => (
            <View key={label} style={{ flex: figure.value, backgroundColor: colors[color] }} />
          ))}
      </View>
      <TileGrid>
        {tiles.map((tile) => (
          <CountTile key={tile.label} icon="circle" {...tile} />
        ))}
        <CountTile label="New today" icon="plus" figure={figures.new_today} />
        <CountTile label="Due today" icon="clock-o" figure={figures.due_today} note="still open" />
      </TileGrid>
    </ExplainedCard>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: 10,
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
