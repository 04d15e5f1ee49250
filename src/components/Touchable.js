import { Pressable, StyleSheet } from 'react-native';
import { noteTap, useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { size } from '../theme';

export default function Touchable({ style, onPress, disabled, guardsDoubleTap, ...props }) {
  const isResting = useDoubleTapGuard(guardsDoubleTap);

  function press() {
    noteTap();
    onPress();
  }
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      disabled={disabled || isResting}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
