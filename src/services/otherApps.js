import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { AppError } from '../utils/errors';

const MAP_SEARCH = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

async function open(url, app) {
  try {
    await Linking.openURL(url);
  } catch {
    throw new AppError(`The ${app} app did not open on this device.`);
  }
}

export const callPhone = (number) => open(`tel:${number}`, 'phone');
export const showOnMap = (address) => open(MAP_SEARCH + encodeURIComponent(address), 'map');
export const copyText = (text) => Clipboard.setStringAsync(text);

/** Null in a browser, whose settings a page cannot open. */
export const openSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
