// Queued photos wait in IndexedDB, because a few of them would fill localStorage.
import { del, get, set } from 'idb-keyval';

export async function keepPhoto(id, uri) {
  await set(id, await (await fetch(uri)).arrayBuffer());
}

export async function readPhoto(id) {
  const bytes = await get(id);
  if (!bytes) throw new Error('The browser no longer holds this photo.');
  return bytes;
}

export async function keptPhotoUri(id) {
  return URL.createObjectURL(new Blob([await readPhoto(id)], { type: 'image/jpeg' }));
}

export const discardPhoto = (id) => del(id);
