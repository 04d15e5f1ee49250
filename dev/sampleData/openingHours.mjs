import { tzOffset } from '@date-fns/tz';
import { HOUR } from './journey.mjs';

const [OPENS, CLOSES] = [7, 21];

/** Returns a function that moves a time at which the doors are shut on into the next day. */
export function createWhenOpen({ timezone, isAlwaysOpen }, now) {
  const hoursAhead = tzOffset(timezone, new Date(now)) / 60;
  return (time) => {
    const hour = (time / HOUR + hoursAhead) % 24;
    const isOpen = isAlwaysOpen || (hour >= OPENS && hour < CLOSES);
    return isOpen ? time : time + (24 - CLOSES + OPENS) * HOUR;
  };
}
