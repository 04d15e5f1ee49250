import { useEffect, useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { removeStored, writeStored } from '../services/deviceStorage';
import { sessionKey } from '../services/session';
import { appVersion } from '../services/settings';
import { useStoredValue } from './useStoredValue';

/**
 * Keeps a form's input on the device while the form is open, in case the app is closed under it.
 * Null until what was kept has been read.
 */
export function useDraftKeeper(name) {
  const key = sessionKey(useSession().account.id, `draft:${appVersion}:${name}`);
  const [kept] = useStoredValue(key);
  useEffect(() => () => void removeStored(key), [key]);

  return useMemo(
    () =>
      kept === undefined
        ? null
        : { kept, keep: (values) => writeStored(key, values), forget: () => removeStored(key) },
    [key, kept],
  );
}
