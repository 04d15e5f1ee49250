import FontAwesome from '@expo/vector-icons/FontAwesome';
import { colors } from '../theme';

export default function Icon({ name, color = 'muted', size = 16, width }) {
  const style = width && { width, textAlign: 'center' };
  return (
    <FontAwesome name={name} color={colors[color] ?? color} size={size} style={style} aria-hidden />
  );
}
