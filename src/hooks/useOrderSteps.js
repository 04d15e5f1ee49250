// Taking an order or its task a step on, with the questions that a step can raise.
import { useProfile } from '../context/ProfileContext';
import { moveChange, taskChange } from '../utils/changes';
import { statusAfterStep, taskStepReaching } from '../utils/tasks';
import { useEnqueue } from './useEnqueue';
import { usePayments } from './usePayments';
import { usePhotoChooser } from './usePhotoChooser';

export function useOrderSteps(order) {
  const { user, business } = useProfile();
  const { enqueue, enqueuePhoto } = useEnqueue();
  const { choosePhoto } = usePhotoChooser();
  const { settleAtHandover } = usePayments(order);

  const mayEnter = (status) => status !== 'delivered' || settleAtHandover();

  async function stepTask(task, step) {
    if (step === 'done' && business.require_task_photo && task.lacks_proof) {
      const uri = await choosePhoto(`Add a photo of the ${task.kind}`);
      if (!uri) return;
      await enqueuePhoto(order, uri, task.id);
    }
    if (await mayEnter(statusAfterStep(order, task, step))) {
      await enqueue(taskChange(order, task, step));
    }
  }

  async function moveOn(status) {
    const own = taskStepReaching(order, status, user.id);
    if (own) await stepTask(own.task, own.step);
    else if (await mayEnter(status)) await enqueue(moveChange(order, status));
  }

  return { stepTask, moveOn };
}
