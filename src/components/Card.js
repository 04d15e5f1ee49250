import { StyleSheet, View } from 'react-native';
import { cardSurface, space } from '../theme';
import AppText from './AppText';
import { Row } from './Layout';
import Touchable from './Touchable';

export default function Card({ title, action, children, ...props }) {
  return (
    <View style={styles.card} role={title ? 'region' : undefined} aria-label={title} {...props}>
      {title && (
        <Row>
          <AppText variant="heading" fill>
            {title}
          </AppText>
          <Row gap="none" style={styles.action}>
            {action}
          </Row>
        </Row>
      )}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }) {
  return <Touchable style={[styles.card, styles.compact, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.md },
  compact: { paddingVertical: space.md, gap: space.xs },
  // The 44-point target overhangs the title's line.
  action: { marginVertical: -space.md },
});
