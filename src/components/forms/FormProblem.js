import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import FieldError from './FieldError';

export default function FormProblem({ message }) {
  if (!message) return null;
  return (
    <View style={styles.box}>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.dangerTint },
});
