import { Pressable, StyleSheet } from 'react-native';
import { size } from '../theme';

export default function Touchable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
