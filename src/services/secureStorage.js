// The session, in the keychain or keystore. Some iOS releases refuse values over about 2 KB, so it
// is kept in pieces. New pieces go to the spare one of two slots and the index is switched last,
// so a write that is cut short leaves the old session whole.
import * as SecureStore from 'expo-secure-store';
import { createTurns } from '../utils/turns';

const PIECE = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const inTurn = createTurns();

const read = (name) => SecureStore.getItemAsync(name, OPTIONS);
const write = (name, value) => SecureStore.setItemAsync(name, value, OPTIONS);
const remove = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
const readIndex = async (key) => JSON.parse(await read(key)) ?? { slot: 0, count: 0 };

function eachPiece(key, { slot, count }, act) {
  return Promise.all(Array.from({ length: count }, (_, n) => act(`${key}.${slot}.${n}`, n)));
}

export const secureStorage = {
  getItem: (key) =>
    inTurn(async () => (await eachPiece(key, await readIndex(key), read)).join('') || null),

  setItem: (key, value) =>
    inTurn(async () => {
      const old = await readIndex(key);
      const pieces = value.match(PIECE);
      const index = { slot: 1 - old.slot, count: pieces.length };

      await eachPiece(key, index, (name, n) => write(name, pieces[n]));
      await write(key, JSON.stringify(index));
      await eachPiece(key, old, remove);
    }),

  removeItem: (key) =>
    inTurn(async () => {
      const index = await readIndex(key);
      await remove(key);
      await eachPiece(key, index, remove);
    }),
};
