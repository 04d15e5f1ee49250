import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, inputSurface, size, space, type } from '../../theme';
import Field from './Field';

export default function SelectField({ form, name, label, options, onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });

  function choose(value) {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <Field label={label} error={fieldState.error}>
      <View style={styles.box}>
        <Picker
          aria-label={label}
          selectedValue={field.value}
          onValueChange={choose}
          mode="dropdown"
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { ...inputSurface, paddingLeft: space.sm, paddingRight: space.sm },
  picker: {
    ...type.body,
    minHeight: size.touch,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
  },
  wheel: { ...type.body, height: 120, color: colors.text },
});
