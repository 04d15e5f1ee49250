import { dataOf, serviceClient } from '../_shared/database.js';
import { endpoint } from '../_shared/endpoint.js';

async function removeErasedFiles() {
  const { paths } = dataOf(await serviceClient.rpc('next_erased_files'));
  if (paths.length === 0) return;

  const removed = dataOf(await serviceClient.storage.from('photos').remove(paths));
  if (removed.length > 0) await removeErasedFiles();
}

export default endpoint(async ({ customer_id = null }, callAsUser) => {
  try {
    const customer = await callAsUser('delete_customer', { p_customer_id: customer_id });
    await removeErasedFiles();
    return customer;
  } catch (error) {
    // A retry after Storage failed finds the customer gone, and still has their files to remove.
    if (error.code === 'PT404') await removeErasedFiles();
    throw error;
  }
});
