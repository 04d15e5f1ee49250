import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { Row } from './Layout';
import Touchable from './Touchable';

export function RuledRow(props) {
  return <Touchable style={styles.ruled} {...props} />;
}

/** A line inside a card that leads somewhere. */
export default function LinkRow({ icon, color = 'primary', label, value, onPress }) {
  return (
    <RuledRow onPress={onPress}>
      <Row>
        {icon && <Icon name={icon} color={color} width={22} />}
        <AppText fill>{label}</AppText>
        {value !== undefined && <AppText bold>{value}</AppText>}
        <Icon name="angle-right" size={20} />
      </Row>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
