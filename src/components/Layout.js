import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

export function Row({ wrap, spread, top, gap = 'sm', style, ...props }) {
  const options = [wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <View style={[styles.row, { columnGap: space[gap] }, options, style]} {...props} />;
}

export function Column({ fill, gap = 'xs', style, ...props }) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
});
