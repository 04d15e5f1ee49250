import { useAction } from '../hooks/useAction';
import Button from './Button';

const DOUBLE_TAP_MS = 400;

/** Its action turns into the next step at once, so it rests briefly lest a double tap take two. */
export default function StepButton({ onPress, disabled, ...props }) {
  const { run, isBusy } = useAction(async () => {
    await onPress();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  });
  return <Button onPress={run} disabled={disabled || isBusy} {...props} />;
}
