import { endpoint } from '../_shared/endpoint.js';

export default endpoint(({ period = '7d', branch_id }, callAsUser) =>
  callAsUser('get_dashboard', { p_period: period, p_branch_id: branch_id }),
);
