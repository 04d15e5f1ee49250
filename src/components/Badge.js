import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { STATUSES } from '../utils/labels';
import AppText from './AppText';

export default function Badge({ label, color = 'muted' }) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <AppText variant="caption" color="onDark" bold>
        {label}
      </AppText>
    </View>
  );
}

export const StatusBadge = ({ status }) => <Badge {...STATUSES[status]} />;
export const OverdueBadge = () => <Badge label="Overdue" color="danger" />;
export const PendingBadge = () => <Badge label="Pending" />;

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
});
