import { useEffect, useState } from 'react';
import { useProfile } from '../context/ProfileContext';

const TICK_MS = 30_000;

/** The server's time, renewed often enough that an order turns overdue on screen by itself. */
export function useNow() {
  const { clockOffset } = useProfile();
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return phoneTime + clockOffset;
}
