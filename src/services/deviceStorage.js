import AsyncStorage from '@react-native-async-storage/async-storage';

export const storageKey = (...parts) => ['hamperline', ...parts].join(':');

/** A damaged value reads as missing, so it cannot stop the app from starting. */
export async function readStored(key) {
  const text = await AsyncStorage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));
export const removeStored = (key) => AsyncStorage.removeItem(key);

export async function storedKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
