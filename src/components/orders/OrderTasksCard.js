import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../context/ProfileContext';
import { joinWithDots } from '../../utils/format';
import { TASK_KINDS } from '../../utils/labels';
import { isOpen } from '../../utils/orders';
import { isUnfinished } from '../../utils/tasks';
import AppText, { Hint } from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import { Column, Row } from '../Layout';
import TaskBadges from '../tasks/TaskBadges';
import Touchable from '../Touchable';

export default function OrderTasksCard({ order, now }) {
  const navigation = useNavigation();
  const { calendar, manages } = useProfile();
  const canAssign = manages && isOpen(order.status);
  const openForm = (taskId) => navigation.navigate('TaskForm', { orderId: order.id, taskId });

  return (
    <Card
      title="Tasks"
      action={canAssign && <Button kind="link" label="Assign task" onPress={openForm} />}
    >
      {order.tasks.length === 0 && <Hint>No tasks yet</Hint>}
      {order.tasks.map((task) => {
        const canChange = canAssign && isUnfinished(task);
        return (
          <Touchable key={task.id} disabled={!canChange} onPress={() => openForm(task.id)}>
            <Row>
              <Column fill>
                <AppText>
                  {joinWithDots(TASK_KINDS[task.kind].label, task.assignee_name ?? 'Unassigned')}
                </AppText>
                <Hint>{calendar.due(task.due_at, now)}</Hint>
              </Column>
              <TaskBadges task={task} now={now} />
              {canChange && <Icon name="angle-right" size={20} />}
            </Row>
          </Touchable>
        );
      })}
    </Card>
  );
}
