import { screen } from '@testing-library/react-native';
import { authenticateAsync, hasHardwareAsync } from 'expo-local-authentication';
import { openLaundry } from '../support/laundry';
import { openTab, press, relaunch, sees, signInOnNewPhone, type } from './support/app';

const HOME = 'No tasks for you';
let staff;

beforeAll(async () => {
  ({ staff } = await openLaundry());
});
beforeEach(() => {
  hasHardwareAsync.mockResolvedValue(true);
  authenticateAsync.mockClear();
});

test('once turned on it guards the next launch, with the passcode as its fallback', async () => {
  await signInOnNewPhone(staff);
  await press('Turn on');

  relaunch();
  await sees(HOME);
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(authenticateAsync.mock.lastCall).toMatchObject([{ disableDeviceFallback: false }]);
});

test('a failed unlock shows nothing, and the password still gets in', async () => {
  await signInOnNewPhone(staff);
  await press('Turn on');

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  relaunch();
  await press('Use password');
  expect(screen.queryByText('My Tasks', { includeHiddenElements: true })).toBeNull();

  await type('Password', staff.password);
  await press('Sign in');
  await sees(HOME);
});

test('someone who declines is not asked again', async () => {
  await signInOnNewPhone(staff);
  await press('Not now');

  relaunch();
  await sees(HOME);
  expect(screen.queryByText('Turn on')).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a phone without it is not offered it', async () => {
  hasHardwareAsync.mockResolvedValue(false);
  await signInOnNewPhone(staff);

  await openTab('More');
  await sees(/Biometric lock needs a phone with/);
  expect(screen.queryByText('Turn on')).toBeNull();
});
