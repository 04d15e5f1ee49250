import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            style={[styles.segment, isOn && styles.on]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="small" color={isOn ? 'text' : 'slate'} bold={isOn} center>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.divider },
  segment: { flex: 1, borderWidth: 2, borderColor: colors.divider, borderRadius: radius.control },
  on: { backgroundColor: colors.card },
});
