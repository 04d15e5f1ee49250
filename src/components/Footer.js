import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableColumn, space } from '../theme';

export default function Footer({ children }) {
  return (
    <View style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  content: {
    ...readableColumn,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
