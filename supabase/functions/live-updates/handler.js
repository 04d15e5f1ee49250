import { endpoint } from '../_shared/endpoint.js';

export default endpoint(({ cursor, order_id, branch_id, with_events }, callAsUser) =>
  callAsUser('poll_changes', {
    p_cursor: cursor,
    p_order_id: order_id,
    p_branch_id: branch_id,
    p_with_events: with_events,
  }),
);
