import { callPhone } from '../services/otherApps';
import ActionButton from './ActionButton';

export default function CallButton({ phone }) {
  return (
    <ActionButton kind="link" icon="phone" aria-label="Call" onPress={() => callPhone(phone)} />
  );
}
