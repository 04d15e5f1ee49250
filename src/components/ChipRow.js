import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from '../theme';
import Chip from './Chip';
import { Row } from './Layout';

/** One choice among chips. They scroll sideways on a phone, and wrap where there may be no touch. */
export default function ChipRow({ label, options, value, onChange }) {
  const isWide = useWindowDimensions().width >= size.readable;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={isWide}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (isWide) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
