import { useEffect } from 'react';
import Button from '../components/Button';
import EntryPage from '../components/EntryPage';
import { useSession } from '../context/SessionContext';
import { confirmIdentity } from '../services/biometrics';
import { unlockSession } from '../services/session';

async function unlock() {
  if (await confirmIdentity()) await unlockSession();
}

export default function LockScreen({ onUsePassword }) {
  const { email } = useSession();
  useEffect(() => {
    unlock();
  }, []);

  return (
    <EntryPage lead={`Locked for ${email}`}>
      <Button label="Unlock" icon="unlock-alt" kind="primary" onPress={unlock} />
      <Button label="Use password" kind="link" onPress={onUsePassword} />
    </EntryPage>
  );
}
