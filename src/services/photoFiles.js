// Queued photos wait among the app's documents, because the system may empty its cache folder.
import { File, Paths } from 'expo-file-system';

const fileOf = (id) => new File(Paths.document, `queued-${id}.jpg`);

export const keepPhoto = async (id, uri) => new File(uri).copy(fileOf(id));
export const readPhoto = (id) => fileOf(id).arrayBuffer();
export const keptPhotoUri = async (id) => fileOf(id).uri;

export async function discardPhoto(id) {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
