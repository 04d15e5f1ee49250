import { StyleSheet, View } from 'react-native';
import { Hint } from './AppText';
import Icon from './Icon';
import { Row } from './Layout';

/** A line of detail behind its icon. With no text it draws nothing. */
export default function Fact({ icon, color = 'slate', numberOfLines, children }) {
  if (!children) return null;
  return (
    <Row top>
      <View style={styles.icon}>
        <Icon name={icon} size={14} width={16} color={color === 'slate' ? 'muted' : color} />
      </View>
      <Hint color={color} numberOfLines={numberOfLines} fill>
        {children}
      </Hint>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 1.5 } });
