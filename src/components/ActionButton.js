import { useAction } from '../hooks/useAction';
import Button from './Button';

/** A button for an async action: it spins while that runs, and says so if it fails. */
export default function ActionButton({ onPress, ...props }) {
  const { run, isBusy } = useAction(onPress);
  return <Button onPress={run} isBusy={isBusy} {...props} />;
}
