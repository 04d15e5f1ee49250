import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Hint } from '../AppText';
import { Column, Row } from '../Layout';

export default function BarRow({ label, text, value, most, color = 'primary' }) {
  const bar = { width: `${most > 0 ? (value / most) * 100 : 0}%`, backgroundColor: colors[color] };
  return (
    <Column>
      <Row>
        <Hint color="text" fill>
          {label}
        </Hint>
        <Hint color="text" bold>
          {text}
        </Hint>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, bar]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.page },
});
