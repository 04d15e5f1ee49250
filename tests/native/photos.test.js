import { waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { openLaundry } from '../support/laundry';
import { pickupDetails } from '../support/person';
import { press, sees, signInOnNewPhone } from './support/app';

let manager, order;
beforeEach(async () => {
  const laundry = await openLaundry();
  ({ manager } = laundry);
  order = await manager.create({ ...pickupDetails(), pickup_address: 'Flat #2 & 3' });
  await manager.assign(order, laundry.staff, { kind: 'pickup' });
  await signInOnNewPhone(laundry.staff);
});

const uploadedPhoto = () =>
  waitFor(async () => {
    const [{ file_ref }] = (await manager.read(order)).photos;
    return (await (await manager.photos()).download(file_ref)).data.text();
  });

test.each([
  ['Take photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" finishes a pickup with a shrunk photo', async (choice, source) => {
  await press('Done');
  await press(choice);

  expect(await uploadedPhoto()).toBe(`${source}, 1600 wide`);
  await sees('No tasks for you');
  expect((await manager.read(order)).status).toBe('received');
});

test('a refused camera offers settings and the library', async () => {
  for (const choice of ['Open settings', 'Choose from library']) {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await press('Done');
    await press('Take photo');
    await sees('The camera is not available');
    await press(choice);
  }
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(await uploadedPhoto()).toBe('library, 1600 wide');
});

test('a file that is too large gets a message', async () => {
  const assets = [{ uri: 'poster', fileSize: 90 * 2 ** 20 }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Done');
  await press('Choose from library');
  expect(await sees(/too large.*40 MB/)).toBeOnTheScreen();
});

test("the tag's photo is attached when the order is saved", async () => {
  for (const step of [/José García/, 'Edit', 'Photograph tag', 'Take photo']) await press(step);
  await sees('Remove photo');
  await press('Save order');
  expect(await uploadedPhoto()).toBe('tag camera, 1600 wide');
});

test("Call and Map open the phone's own apps, with the address as plain text", async () => {
  await press('Call');
  await press('Map');
  const map = { ios: 'maps:', android: 'geo:0,0' }[Platform.OS];
  expect(Linking.openURL.mock.calls).toEqual([
    ['tel:+12025550142'],
    [`${map}?q=Flat%20%232%20%26%203`],
  ]);
});
