import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../theme';

export default function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
