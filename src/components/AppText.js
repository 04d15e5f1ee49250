import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../theme';

const HEADINGS = ['heading', 'title', 'brand'];

/** `fill` takes the rest of a row, and wraps there. */
export default function AppText({
  variant = 'body',
  color = 'text',
  bold,
  center,
  fill,
  style,
  ...props
}) {
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      style={[
        type[variant],
        { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export const Hint = (props) => <AppText variant="small" color="muted" {...props} />;
export const Caption = (props) => <AppText variant="caption" color="muted" {...props} />;

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
