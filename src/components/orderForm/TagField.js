import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePhotoChooser } from '../../hooks/usePhotoChooser';
import { askForTagCamera, takeFromPreview } from '../../services/photoPicker';
import { colors, radius } from '../../theme';
import ActionButton from '../ActionButton';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../forms/TextField';
import { Column, Row } from '../Layout';
import Thumbnail from '../orders/Thumbnail';

function TagCameraModal({ onTaken, onFailure, onClose }) {
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);

  async function take() {
    onTaken(await takeFromPreview(camera.current));
    onClose();
  }
  return (
    <Dialog title="Photograph the tag" onClose={onClose}>
      <View style={styles.preview}>
        <CameraView
          ref={camera}
          facing="back"
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
        />
      </View>
      <ActionButton label="Take photo" kind="primary" disabled={!isReady} onPress={take} />
      <Button label="Go back" kind="link" onPress={onClose} />
    </Dialog>
  );
}

/** The tag code, with the tag's photo beside it to read the code from. */
export default function TagField({ form, photo, onPhoto }) {
  const { chooseWithoutCamera } = usePhotoChooser();
  const [isCameraOpen, setCameraOpen] = useState(false);

  const withoutCamera = useAction(async () => {
    setCameraOpen(false);
    onPhoto((await chooseWithoutCamera()) ?? photo);
  });
  const openCamera = async () =>
    (await askForTagCamera()) ? setCameraOpen(true) : withoutCamera.run();

  return (
    <Column>
      <Row gap="md">
        <Column fill>
          <TextField
            form={form}
            name="tag_code"
            label="Tag code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        {photo && <Thumbnail uri={photo} label="Tag photo" />}
      </Row>
      <Row spread>
        <ActionButton kind="link" icon="camera" label="Photograph tag" onPress={openCamera} />
        {photo && <Button kind="link" label="Remove photo" onPress={() => onPhoto(null)} />}
      </Row>
      {isCameraOpen && (
        <TagCameraModal
          onTaken={onPhoto}
          onFailure={withoutCamera.run}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 320,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
});
