import { TASK_STEPS } from '../../utils/labels';
import { isTaskOverdue } from '../../utils/tasks';
import Badge, { OverdueBadge, PendingBadge } from '../Badge';
import { Row } from '../Layout';

export default function TaskBadges({ task, now }) {
  return (
    <Row gap="xs">
      {task.isPending && <PendingBadge />}
      {isTaskOverdue(task, now) && <OverdueBadge />}
      {task.status in TASK_STEPS && <Badge {...TASK_STEPS[task.status]} />}
    </Row>
  );
}
