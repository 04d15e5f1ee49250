import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import Touchable from '../Touchable';

export const TileGrid = ({ gap = 'sm', ...props }) => (
  <View style={[styles.grid, { gap: space[gap] }]} {...props} />
);

export default function Tile({ basis = '40%', ...props }) {
  return <Touchable style={[styles.tile, { flexBasis: basis }]} {...props} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: 10,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
