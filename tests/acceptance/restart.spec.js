import { withSupabaseStopped } from '../../dev/local/stack.mjs';
import { expect, expectStatus, pathOf, test } from './support/fixtures';

test('a restart of the server loses nothing and needs no reload', async ({ laundry, phone }) => {
  const { manager, staff } = laundry;
  const order = await manager.create();
  const app = await phone(staff, pathOf(order));
  await expectStatus(app, 'Received');

  const wasRestarted = await withSupabaseStopped(async () => {
    await app.tap('Mark in process');
    await app.sees('Offline — showing saved data', '1 change waiting');
  });
  test.skip(!wasRestarted, 'Local Supabase is in use by something else.');

  await expect(app.text('Pending')).toHaveCount(0);
  await manager.move(await manager.read(order), 'ready');
  await expectStatus(app, 'Ready');
});
