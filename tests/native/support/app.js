import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../../src/polyfills';
import App from '../../../App';
import { session } from '../../../src/services/session';

export const { keychain } = jest.requireMock('expo-secure-store');

export const sees = async (text) => (await screen.findAllByText(text))[0];
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => void fireEvent.press(control));
}

// iOS has no tab role, so there React Navigation makes a tab a button.
export const openTab = (name) => press(new RegExp(name), /button|tab/);

export const setConnected = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

/** Starts the app with whatever the device has stored. */
export function launch() {
  session.set({ status: 'starting' });
  render(<App />);
}

export function relaunch() {
  screen.unmount();
  launch();
}

export async function signInOnNewPhone({ email, password }) {
  await AsyncStorage.clear();
  keychain.clear();
  launch();
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
  await sees('More');
}
