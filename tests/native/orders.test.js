import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { openLaundry } from '../support/laundry';
import { eventually } from '../support/outcomes';
import {
  keychain,
  openTab,
  press,
  relaunch,
  sees,
  setConnected,
  signInOnNewPhone,
  type,
} from './support/app';

let manager;
beforeEach(async () => {
  ({ manager } = await openLaundry({ timezone: 'Asia/Kolkata' }));
});

const stored = (fields) =>
  act(() => eventually(async () => expect(await manager.list()).toMatchObject([fields])));

test('a manager signs in, creates an order and moves it to delivered', async () => {
  await signInOnNewPhone({ ...manager, email: `${manager.email.toUpperCase()} ` });
  await press('Create order');
  await type('Find customer', 'jose');
  await press(/José García/);
  await press('Add Wash & fold');
  await type('Wash & fold weight in kg', '4,5');

  await press('Due time');
  const picker = screen.UNSAFE_getByType(DateTimePickerModal.type ?? DateTimePickerModal);
  await act(() => picker.props.onConfirm(new Date(2090, 0, 2, 14, 30)));
  await press('Save order');
  await sees('Total $13.50');

  for (const step of ['Mark in process', 'Mark ready', 'Mark delivered', 'Card']) await press(step);
  await stored({ status: 'delivered', paid: true, due_at: '2090-01-02T09:00:00+00:00' });
});

test('the session is kept in the keychain alone, and opens the next launch', async () => {
  await signInOnNewPhone(manager);
  const unprotected = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect([...keychain.values()].join('')).toContain('access_token');
  expect(unprotected.join()).not.toContain('access_token');

  await manager.pay(await manager.create());
  relaunch();
  await sees('$20.00 booked');
});

test('a move made with no network is pending, and is sent when it returns', async () => {
  await manager.create();
  await signInOnNewPhone(manager);
  await openTab('Orders');
  await press(/José García/);
  await sees('Timeline');

  await setConnected(false);
  await press('Mark in process');
  await sees('Offline — showing saved data');
  await sees('1 change waiting');

  await setConnected(true);
  await stored({ status: 'in_process' });
});
