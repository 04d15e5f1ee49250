import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { Caption, Hint } from '../AppText';
import { Row } from '../Layout';
import { RuledRow } from '../LinkRow';

const NAME_WIDTH = 84;
const textWidth = (text, perCharacter) => String(text).length * perCharacter + 10;

/**
 * Each row is {key, name, cells, onPress}. A figure above zero under Overdue shows red. Where the
 * figures leave too little room, each name takes a line of its own above them.
 */
export default function Table({ headings: [nameHeading, ...headings], rows }) {
  const [width, onLayout] = useWidth();
  const { fontScale } = useWindowDimensions();
  const widths = headings.map(
    (heading, column) =>
      fontScale *
      Math.max(textWidth(heading, 7), ...rows.map(({ cells }) => textWidth(cells[column], 8))),
  );
  const isStacked = width > 0 && widths.reduce((sum, each) => sum + each, NAME_WIDTH) > width;
  const place = (column) => [styles.cell, { width: widths[column] }];

  return (
    <View onLayout={onLayout}>
      <Row gap="none" style={styles.head} aria-hidden>
        <Caption bold fill>
          {isStacked ? '' : nameHeading}
        </Caption>
        {headings.map((heading, column) => (
          <Caption key={heading} bold style={place(column)}>
            {heading}
          </Caption>
        ))}
      </Row>
      {rows.map(({ key, name, cells, onPress }) => (
        <RuledRow
          key={key}
          aria-label={[name, ...cells.map((cell, column) => `${headings[column]} ${cell}`)].join(
            ', ',
          )}
          onPress={onPress}
        >
          {isStacked && (
            <Hint color="text" bold>
              {name}
            </Hint>
          )}
          <Row gap="none">
            <Hint color="text" numberOfLines={2} fill>
              {isStacked ? '' : name}
            </Hint>
            {cells.map((cell, column) => {
              const isLate = headings[column] === 'Overdue' && cell > 0;
              return (
                <Hint
                  key={column}
                  color={isLate ? 'danger' : 'text'}
                  bold={isLate}
                  style={place(column)}
                >
                  {cell}
                </Hint>
              );
            })}
          </Row>
        </RuledRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 6 },
  cell: { flexShrink: 1, textAlign: 'right' },
});
