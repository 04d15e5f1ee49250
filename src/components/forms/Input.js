import { StyleSheet, TextInput } from 'react-native';
import { colors, inputSurface } from '../../theme';

export default function Input({ isInvalid, style, ...props }) {
  const states = [props.multiline && styles.multiline, props.readOnly && styles.readOnly];
  return (
    <TextInput
      aria-invalid={Boolean(isInvalid)}
      autoComplete="off"
      placeholderTextColor={colors.muted}
      style={[styles.input, states, style, isInvalid && styles.invalid]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: inputSurface,
  multiline: { minHeight: 88, paddingVertical: 10, verticalAlign: 'top' },
  readOnly: { backgroundColor: colors.page, borderColor: colors.divider },
  invalid: { borderColor: colors.danger },
});
