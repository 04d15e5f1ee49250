import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Hint } from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function ExplainedCard({ title, explanation, action, children }) {
  const [isExplained, setExplained] = useState(false);
  const actions = (
    <>
      {action}
      <Touchable
        aria-label={`About ${title}`}
        aria-expanded={isExplained}
        onPress={() => setExplained(!isExplained)}
        style={styles.about}
      >
        <Icon name="info-circle" size={18} color={isExplained ? 'primary' : 'muted'} />
      </Touchable>
    </>
  );
  return (
    <Card title={title} action={actions}>
      {isExplained && <Hint>{explanation}</Hint>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ about: { alignItems: 'center', marginRight: -space.md } });
