import ActionButton from '../components/ActionButton';
import AppText from '../components/AppText';
import ChipsField from '../components/forms/ChipsField';
import DateTimeField from '../components/forms/DateTimeField';
import FormScreen from '../components/forms/FormScreen';
import SelectField from '../components/forms/SelectField';
import QueryScreen from '../components/QueryScreen';
import QueryState from '../components/QueryState';
import { useNotices } from '../context/NoticeContext';
import { useEnqueue } from '../hooks/useEnqueue';
import { useOrder } from '../hooks/useOrders';
import { useUsers } from '../hooks/useStaff';
import { useTaskForm } from '../hooks/useTaskForm';
import { taskChange } from '../utils/changes';
import { joinWithDots } from '../utils/format';
import { rowsToOptions, TASK_KINDS, toOptions } from '../utils/labels';
import { customerName } from '../utils/orders';
import { suggestDueTime } from '../utils/tasks';

function TaskForm({ order, task }) {
  const { confirm } = useNotices();
  const { enqueue } = useEnqueue();
  const users = useUsers();
  const form = useTaskForm(order, task);
  const worksHere = (person) => person.works_at.includes(order.branch_id);

  function followKind(kind) {
    const dueAt = form.getValues('due_at');
    const isStillSuggested = [order.due_at, order.pickup_window_end].includes(dueAt);
    if (isStillSuggested) form.change('due_at', suggestDueTime(order, kind));
  }

  async function cancelTask() {
    if (!(await confirm({ title: 'Cancel this task?', action: 'Cancel task', kind: 'danger' })))
      return;
    await enqueue(taskChange(order, task, 'cancelled'));
    form.leave();
  }

  return (
    <FormScreen
      title={task ? 'Change task' : 'Assign task'}
      form={form}
      submitLabel={task ? 'Save' : 'Assign'}
      below={task && <ActionButton label="Cancel task" kind="danger" onPress={cancelTask} />}
    >
      <AppText bold>{joinWithDots(order.number, customerName(order))}</AppText>
      <SelectField
        form={form}
        name="kind"
        label="Kind"
        options={toOptions(TASK_KINDS)}
        onChange={followKind}
      />
      <QueryState query={users}>
        {(people) => (
          <ChipsField
            form={form}
            name="assignee_id"
            label="Assignee"
            options={rowsToOptions(people.filter(worksHere))}
          />
        )}
      </QueryState>
      <DateTimeField form={form} name="due_at" label="Due time" />
    </FormScreen>
  );
}

export default function TaskFormScreen({ route }) {
  const { orderId, taskId } = route.params;
  return (
    <QueryScreen title="Task" query={useOrder(orderId)}>
      {(order) => <TaskForm order={order} task={order.tasks.find(({ id }) => id === taskId)} />}
    </QueryScreen>
  );
}
