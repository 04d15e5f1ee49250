import { pickupDetails } from '../../support/person';
import { expect } from './fixtures';

export async function giveStaffAPickup({ manager, staff }) {
  const order = await manager.create(pickupDetails());
  await manager.assign(order, staff, { kind: 'pickup' });
  return order;
}

export async function expectStoredPhoto(app) {
  const image = app.button('Photo 1').locator('img');
  await expect(image).toHaveAttribute('src', /storage/);
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}
