import { openLaundry } from '../support/laundry';

let owner, branchA, branchB;
beforeEach(async () => {
  ({ owner, branchA, branchB } = await openLaundry());
});

test('a prefix is given by default, unique, and fixed after the first order', async () => {
  expect((await owner.saveBranch({ name: 'North' })).prefix).toBe('B3');
  await expect(owner.saveBranch({ name: 'South', prefix: ' b1' })).rejects.toThrow('already uses');

  await owner.saveBranch({ id: branchB.id, prefix: 'mill' });
  expect((await owner.create({ branch_id: branchB.id })).number).toBe('MILL-000001');
  await expect(owner.saveBranch({ id: branchB.id, prefix: 'X' })).rejects.toThrow('is fixed');
});

test('no two active branches or services share a name', async () => {
  const shirt = { name: 'SHIRT ', unit: 'item', price: 300 };
  await expect(owner.saveBranch({ name: 'branch a' })).rejects.toThrow('already has this name');
  await expect(owner.saveService(shirt)).rejects.toThrow('already has this name');

  await owner.saveBranch({ id: branchA.id, active: false });
  expect(await owner.saveBranch({ name: 'Branch A' })).toMatchObject({ active: true });
});

test('a branch with open orders stays active, and an inactive one gets none', async () => {
  const close = () => owner.saveBranch({ id: branchA.id, active: false });
  const order = await owner.create();
  await expect(close()).rejects.toThrow('stays active');

  const delivered = await owner.advance(order, 'delivered');
  await close();
  await expect(owner.create()).rejects.toThrow('no longer active');
  await expect(owner.move(delivered, 'ready')).rejects.toThrow('no longer active');
});
