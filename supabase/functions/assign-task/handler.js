import { endpoint } from '../_shared/endpoint.js';
import { PushService } from '../_shared/pushService.js';

export default endpoint(async (body, callAsUser) => {
  const { change_id = null, task_id, order_id, kind, assignee_id, due_at } = body;
  const { task, push } = await callAsUser('assign_task', {
    p_change_id: change_id,
    p_task: { id: task_id, order_id, kind, assignee_id, due_at },
  });

  if (push) {
    // The assignment stands whatever the gateway does, so the reply does not wait for it.
    const sending = PushService.send(task.assignee_id, push.title, push.body).catch(console.error);
    globalThis.EdgeRuntime?.waitUntil(sending);
  }
  return task;
});
