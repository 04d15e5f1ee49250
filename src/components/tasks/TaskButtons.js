import { useOrderSteps } from '../../hooks/useOrderSteps';
import { statusAfterStep } from '../../utils/tasks';
import Fact from '../Fact';
import { Column, Row } from '../Layout';
import StepButton from '../StepButton';

export default function TaskButtons({ order, task }) {
  const { stepTask } = useOrderSteps(order);
  if (!statusAfterStep(order, task, 'done')) {
    return (
      <Fact icon="hourglass-half" color="warning">
        Order is not ready yet
      </Fact>
    );
  }

  // Start keeps its place once used, so a double tap on it cannot land on Done.
  return (
    <Row>
      <Column fill>
        <StepButton
          label="Start"
          disabled={task.status !== 'open'}
          onPress={() => stepTask(task, 'in_progress')}
        />
      </Column>
      <Column fill>
        <StepButton label="Done" kind="primary" onPress={() => stepTask(task, 'done')} />
      </Column>
    </Row>
  );
}
