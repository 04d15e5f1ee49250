import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, radius } from '../../theme';
import AppText, { Hint } from '../AppText';
import { Column, Row } from '../Layout';
import Touchable from '../Touchable';
import FieldError from './FieldError';

// The whole row is the switch, because the platform's own is smaller than a thumb.
function SwitchRow({ label, hint, isOn, onChange, isBusy }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
    >
      <Row gap="lg">
        <Column fill>
          <AppText>{label}</AppText>
          <Hint>{hint}</Hint>
        </Column>
        <View style={[styles.track, isOn && styles.on, isBusy && styles.busy]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

/** Saves as soon as it is switched. */
export function SettingSwitch({ onChange, ...props }) {
  const { run, isBusy } = useAction(onChange);
  return <SwitchRow onChange={run} isBusy={isBusy} {...props} />;
}

export function SwitchField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Column>
      <SwitchRow isOn={field.value} onChange={field.onChange} {...props} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.inputOutline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  busy: { alignItems: 'center', opacity: 0.5 },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.card },
});
