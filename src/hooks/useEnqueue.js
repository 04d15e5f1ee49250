import { useProfile } from '../context/ProfileContext';
import { useQueue } from '../context/QueueContext';
import { keepPhoto } from '../services/photoFiles';
import { photoChange } from '../utils/changes';
import { AppError } from '../utils/errors';

function explainFailure() {
  throw new AppError('This device could not store the change. Free some space and try again.');
}

export function useEnqueue() {
  const queue = useQueue();
  const { business } = useProfile();
  const enqueue = (change) => queue.add(change).catch(explainFailure);

  async function enqueuePhoto(order, uri, taskId) {
    const change = photoChange(order, business.id, taskId);
    await keepPhoto(change.id, uri).catch(explainFailure);
    await enqueue(change);
  }
  return { enqueue, enqueuePhoto };
}
