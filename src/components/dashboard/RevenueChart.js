import { Platform, View } from 'react-native';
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
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={(key) => bars.find((bar) => bar.key === key).tick}
          formatYLabel={() => ''}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
          selectedBar={{ dataIndex: selected, seriesKey: 'value' }}
          selectionAnimation={false}
          tooltip={false}
          accessibilityLabel={`Revenue chart: ${inWords}`}
        />
      )}
    </View>
  );
}
