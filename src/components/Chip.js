import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { Row } from './Layout';
import Touchable from './Touchable';

export default function Chip({ label, icon, isOn = false, role = 'button', ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isOn}
      style={styles.target}
      {...props}
    >
      <Row style={[styles.pill, isOn && styles.on]}>
        {icon && <Icon name={icon} size={13} color={isOn ? 'onDark' : 'primary'} />}
        <AppText
          variant="small"
          color={isOn ? 'onDark' : 'text'}
          bold={isOn}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 256 },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
