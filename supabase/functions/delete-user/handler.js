import { dataOf, serviceClient } from '../_shared/database.js';
import { endpoint } from '../_shared/endpoint.js';

// The users row goes last, so a deletion that fails halfway can be tried again from the list.
export default endpoint(async ({ user_id = null }, callAsUser) => {
  const user = await callAsUser('prepare_user_deletion', { p_user_id: user_id });

  const { error } = await serviceClient.auth.admin.deleteUser(user.auth_subject);
  if (error && error.status !== 404) throw error;

  dataOf(await serviceClient.from('users').delete().eq('id', user.id));
  return { id: user.id };
});
