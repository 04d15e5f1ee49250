import { useWindowDimensions, View } from 'react-native';
import { useWidth } from '../hooks/useWidth';
import { type } from '../theme';
import AppText from './AppText';

const CHARACTER_EMS = 0.64;

/** A figure that shrinks to stay on one line. adjustsFontSizeToFit does nothing on the web. */
export default function FitText({ children, size = 'figure', color }) {
  const [width, onLayout] = useWidth();
  const { fontScale } = useWindowDimensions();
  const fitting = width / (String(children).length * CHARACTER_EMS * fontScale) || Infinity;
  const fontSize = Math.min(type[size].fontSize, Math.floor(fitting));

  return (
    <View onLayout={onLayout}>
      <AppText variant="figure" color={color} numberOfLines={1} style={{ fontSize }}>
        {children}
      </AppText>
    </View>
  );
}
