import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../utils/errors';

// At this size even pure noise stays well under the bucket's 5 MB.
const LONGEST_SIDE = 1600;
// Decoding anything larger could run a phone out of memory.
const LARGEST_ORIGINAL_MB = 40;
const NOT_A_PHOTO = 'That file is not a photo that can be opened. Choose a JPEG or PNG image.';

async function shrinkPhoto(uri) {
  try {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
  } catch {
    throw new AppError(NOT_A_PHOTO);
  }
}

async function pick(launch, failure) {
  const { canceled, assets } = await launch({ mediaTypes: ['images'] }).catch(() => {
    throw new AppError(failure);
  });
  if (canceled) return null;
  if (assets[0].fileSize > LARGEST_ORIGINAL_MB * 2 ** 20) {
    throw new AppError(`That file is too large. Choose a photo under ${LARGEST_ORIGINAL_MB} MB.`);
  }
  return shrinkPhoto(assets[0].uri);
}

export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;
export const askForTagCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** Each resolves to the shrunk photo's address, or to null if the user backs out. */
export const pickFromLibrary = () => pick(ImagePicker.launchImageLibraryAsync, NOT_A_PHOTO);
export const takeWithCamera = () =>
  pick(ImagePicker.launchCameraAsync, 'The camera gave no photo. Choose one from the library.');

export async function takeFromPreview(cameraView) {
  const { uri } = await cameraView.takePictureAsync().catch(() => {
    throw new AppError('The camera was not ready. Try again.');
  });
  return shrinkPhoto(uri);
}
