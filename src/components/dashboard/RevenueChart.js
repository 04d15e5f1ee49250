import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useWidth } from '../../hooks/useWidth';
import { colors, webFont } from '../../theme';

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.text,
  mutedText: colors.muted,
  series: [colors.primary],
  typography: { fontFamily: Platform.select({ web: webFont }), axisLabelSize: 12 },
};

// The library takes a tap only on a bar itself, which on a quiet day is too small for a thumb.
function TapColumns({ bars, onSelect }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.columns]}>
      {bars.map(({ key }, index) => (
        <Pressable key={key} tabIndex={-1} style={styles.column} onPress={() => onSelect(index)} />
      ))}
    </View>
  );
}

export default function RevenueChart({ bars, selected, onSelect, height }) {
  const [width, onLayout] = useWidth();
  const inWords = bars.map(({ title, amount }) => `${title} ${amount}`).join('; ');

  return (
    <View onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <BarChart
          data={bars}
          xKey="key"
          yKey="value"
          width={width}
          height={height}
          theme={THEME}
          barRadius={4}
          barWidthRatio={0.9}
          yDomain={{ includeZero: true }}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={(key) => bars.find((bar) => bar.key === key).tick}
          formatYLabel={() => ''}
          selectedBar={{ dataIndex: selected, seriesKey: 'value' }}
          selectionAnimation={false}
          tooltip={false}
          accessibilityLabel={`Revenue chart: ${inWords}`}
        />
      )}
      <TapColumns bars={bars} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingLeft: 10, paddingRight: 14 },
  column: { flex: 1 },
});
