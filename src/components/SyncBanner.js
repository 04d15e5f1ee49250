import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { useQueueEntries } from '../hooks/useOrders';
import { colors, space } from '../theme';
import { joinWithDots, plural } from '../utils/format';
import { isWaiting } from '../utils/queueRules';
import { Hint } from './AppText';
import Icon from './Icon';
import { Row } from './Layout';
import Touchable from './Touchable';

export default function SyncBanner() {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const entries = useQueueEntries();

  const waiting = entries.filter(isWaiting);
  const refused = entries.length - waiting.length;
  // A change that goes straight through must not make the screen jump.
  const isHeldUp = waiting.length > 0 && (!isOnline || waiting[0].failures > 0);
  const changes = joinWithDots(
    isHeldUp && `${plural(waiting.length, 'change')} waiting`,
    refused > 0 && `${plural(refused, 'change')} not applied`,
  );

  const offline = !isOnline && (
    <Row>
      <Icon name="cloud" color="onDark" size={14} />
      <Hint color="onDark">Offline — showing saved data</Hint>
    </Row>
  );
  if (!changes) {
    return (
      offline && (
        <View role="status" style={styles.banner}>
          {offline}
        </View>
      )
    );
  }

  return (
    <Touchable
      style={[styles.banner, isOnline && styles.warning]}
      onPress={() => navigation.navigate('Changes')}
    >
      {offline}
      <Row>
        <Hint color="onDark" bold center>
          {changes}
        </Hint>
        <Icon name="angle-right" color="onDark" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colors.slate,
  },
  warning: { backgroundColor: colors.warning },
});
