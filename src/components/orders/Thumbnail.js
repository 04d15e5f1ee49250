import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radius, space } from '../../theme';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A small photo that opens full size. */
export default function Thumbnail({ uri, label, children }) {
  const [isOpen, setOpen] = useState(false);
  const height = useWindowDimensions().height * 0.65;
  const close = () => setOpen(false);

  return (
    <>
      <Touchable
        aria-label={label}
        disabled={!uri}
        onPress={() => setOpen(true)}
        style={styles.thumbnail}
      >
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="picture-o" size={24} />
        )}
        {children}
      </Touchable>
      {isOpen && (
        <Dialog title={label} isWide onClose={close}>
          <Image
            source={{ uri }}
            aria-label={label}
            role="img"
            resizeMode="contain"
            style={{ height }}
          />
          <Button label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 76,
    height: 76,
    marginVertical: space.xs,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
