import { useWindowDimensions, View } from 'react-native';
import { useWidth } from '../hooks/useWidth';
import { type } from '../theme';
import AppText from './AppText';

const CHARACTER_EMS = 0.64;

export const widthOfFigure = (length, fontSize) => length * CHARACTER_EMS * fontSize;

/**
 * A figure that shrinks to stay on one line, since adjustsFontSizeToFit does nothing on the web.
 * Figures side by side come out alike if they are given one `length`.
 */
export default function FitText({
  children,
  size = 'figure',
  color,
  length = String(children).length,
}) {
  const [width, onLayout] = useWidth();
  const { fontScale } = useWindowDimensions();
  const fitting = width / widthOfFigure(length, fontScale) || Infinity;
  const fontSize = Math.min(type[size].fontSize, Math.floor(fitting));

  return (
    <View onLayout={onLayout}>
      <AppText variant="figure" color={color} numberOfLines={1} style={{ fontSize }}>
        {children}
      </AppText>
    </View>
  );
}
