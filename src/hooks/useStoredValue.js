import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';
import { readStored, storageKey, writeStored } from '../services/deviceStorage';

/** What the device holds under this key: undefined until it is read, and null if nothing. */
export function useStoredValue(key) {
  const [value, setValue] = useState();
  useEffect(() => {
    readStored(key).then(setValue, () => setValue(null));
  }, [key]);
  return [value, setValue];
}

/** An object of choices that this user finds again on this device, or undefined until read. */
export function usePreferences(name) {
  const key = storageKey('preferences', useSession().account.id, name);
  const [stored, setStored] = useStoredValue(key);

  function change(changes) {
    const next = { ...stored, ...changes };
    setStored(next);
    writeStored(key, next);
  }
  return [stored === null ? {} : stored, change];
}
