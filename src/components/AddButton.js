import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function AddButton({ label, onPress }) {
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const gutter = Math.max(0, useWindowDimensions().width - size.readable) / 2;
  const place = { right: gutter + space.lg, bottom: space.lg + (isAboveTabs ? 0 : insets.bottom) };

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, place]}>
      <Icon name="plus" color="onDark" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 6px rgba(0, 0, 0, 0.3)',
  },
});
