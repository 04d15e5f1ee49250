import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';
import { isInFront } from '../services/connection';
import {
  askToNotify,
  deviceToken,
  notificationPermission,
  watchNotificationTaps,
} from '../services/notifications';
import { registerThisDevice } from '../services/pushService';
import { useOnline } from './useOnline';
import { useStore } from './useStore';

// The app works without push, so a failure here is left for the next return to mend.
const ignore = () => {};

/** Registers on each return to the app, since the token or the permission may have changed. */
export function usePush(onTap) {
  const [hasAsked, setAsked] = useState(false);
  const isActive = useSession().status === 'active';
  const isOnline = useOnline();
  const canRegister = useStore(isInFront) && isOnline && isActive && hasAsked;

  useEffect(() => {
    askToNotify().then(() => setAsked(true), ignore);
  }, []);
  useEffect(() => {
    if (!canRegister) return;
    deviceToken()
      .then((token) => token && registerThisDevice(token))
      .catch(ignore);
  }, [canRegister]);
  useEffect(() => watchNotificationTaps(onTap), [onTap]);
}

export function useNotificationPermission() {
  const [permission, setPermission] = useState();
  const inFront = useStore(isInFront);
  useEffect(() => {
    notificationPermission().then(setPermission, ignore);
  }, [inFront]);
  return permission;
}
