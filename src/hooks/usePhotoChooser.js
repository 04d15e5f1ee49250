import { useNotices } from '../context/NoticeContext';
import { openSettings } from '../services/otherApps';
import { askForCamera, pickFromLibrary, takeWithCamera } from '../services/photoPicker';

const CAMERA = { label: 'Take photo', value: 'camera', kind: 'primary' };
const LIBRARY = { label: 'Choose from library', value: 'library' };
const SETTINGS = { label: 'Open settings', value: 'settings' };

/** Each function resolves to a shrunk photo's address, or to null if the user backs out. */
export function usePhotoChooser() {
  const { ask } = useNotices();

  async function chooseWithoutCamera() {
    const choice = await ask({
      title: 'The camera is not available',
      message: 'Choose a photo from your library, or allow the camera in settings.',
      choices: openSettings ? [LIBRARY, SETTINGS] : [LIBRARY],
    });
    if (choice === 'settings') await openSettings();
    return choice === 'library' ? pickFromLibrary() : null;
  }

  async function choosePhoto(title) {
    const source = await ask({ title, choices: [CAMERA, LIBRARY] });
    if (source === 'camera')
      return (await askForCamera()) ? takeWithCamera() : chooseWithoutCamera();
    return source === 'library' ? pickFromLibrary() : null;
  }

  return { choosePhoto, chooseWithoutCamera };
}
