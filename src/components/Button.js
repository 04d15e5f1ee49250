import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const INK = { primary: 'onDark', secondary: 'primary', danger: 'danger', link: 'primary' };

/** With no `label`, it is an icon alone and needs an aria-label. */
export default function Button({
  label,
  icon,
  kind = 'secondary',
  isBusy,
  disabled,
  fill,
  ...props
}) {
  const ink = INK[kind];
  const isLink = kind === 'link';

  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isLink && styles.boxed,
        styles[kind],
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={ink} size={label ? 15 : 20} />}
      {label && (
        <AppText variant={isLink ? 'small' : 'body'} color={ink} bold center style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  boxed: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  fill: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
