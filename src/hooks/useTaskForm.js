import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { assignTask } from '../services/taskService';
import { readFields, required } from '../utils/fields';
import { suggestDueTime, suggestKind } from '../utils/tasks';
import { useScreenForm } from './useScreenForm';
import { useWrite } from './useWrite';

const read = ({ kind, assignee_id, due_at }) =>
  readFields({
    kind: { value: kind },
    assignee_id: required(assignee_id, 'Choose who will do it.'),
    due_at: required(due_at, 'Choose a due time.'),
  });

const holds = (task, { kind, assignee_id, due_at }) =>
  task.kind === kind &&
  task.assignee_id === assignee_id &&
  Date.parse(task.due_at) === Date.parse(due_at);

/** Changes `task` if there is one, or else makes one for the order. */
export function useTaskForm(order, task) {
  const attempt = useRef(null);
  const kind = task?.kind ?? suggestKind(order);

  // A repeat returns the task as first saved, so anything changed since follows as a second change.
  async function save(values) {
    const isRetry = attempt.current !== null;
    const send = () =>
      assignTask(attempt.current.id, {
        order_id: order.id,
        task_id: attempt.current.taskId,
        ...values,
      });

    attempt.current ??= { id: uuid(), taskId: task?.id };
    const saved = await send();
    if (isRetry && !holds(saved, values)) {
      attempt.current = { id: uuid(), taskId: saved.id };
      await send();
    }
  }

  return useScreenForm({
    defaultValues: {
      kind,
      assignee_id: task?.assignee_name ? task.assignee_id : '',
      due_at: task?.due_at ?? suggestDueTime(order, kind),
    },
    read,
    save: useWrite(save, 'order'),
  });
}
