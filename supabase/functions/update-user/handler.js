import { dataOf, serviceClient } from '../_shared/database.js';
import { endpoint } from '../_shared/endpoint.js';

const A_CENTURY = '876000h';

export default endpoint(async ({ user_id = null, active, name, role, branch_ids }, callAsUser) => {
  const user = await callAsUser('update_user', {
    p_user_id: user_id,
    p_user: { active, name, role, branch_ids },
  });

  if (active !== undefined) {
    const ban_duration = user.active ? 'none' : A_CENTURY;
    dataOf(await serviceClient.auth.admin.updateUserById(user.auth_subject, { ban_duration }));
  }
  return user;
});
