import { useEffect, useState } from 'react';
import { useNotices } from '../context/NoticeContext';
import { useSession } from '../context/SessionContext';
import { confirmIdentity, hasBiometrics } from '../services/biometrics';
import { setLock } from '../services/session';

const OFFER = {
  title: 'Unlock with your face or fingerprint?',
  message: 'Hamperline will ask for it each time it starts. You can change this under More.',
  action: 'Turn on',
  dismissLabel: 'Not now',
};

// Turning it on proves first that this person can get back in.
const turn = async (isOn) => setLock(Boolean(isOn) && (await confirmIdentity()));

export function useBiometricLock() {
  const { isLockOn } = useSession().account;
  const [isAvailable, setAvailable] = useState(false);
  useEffect(() => {
    hasBiometrics().then(setAvailable);
  }, []);
  return { isAvailable, isOn: Boolean(isLockOn), isDecided: isLockOn !== undefined, turn };
}

export function useBiometricOffer() {
  const { confirm } = useNotices();
  const { isAvailable, isDecided } = useBiometricLock();
  useEffect(() => {
    if (isAvailable && !isDecided) confirm(OFFER).then(turn);
  }, [confirm, isAvailable, isDecided]);
}
