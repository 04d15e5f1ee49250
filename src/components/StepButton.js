import { useAction } from '../hooks/useAction';
import Button from './Button';

/** Takes an order or task a step on. That shows at once, so it has no spinner. */
export default function StepButton({ onPress, ...props }) {
  return <Button onPress={useAction(onPress).run} guardsDoubleTap {...props} />;
}
