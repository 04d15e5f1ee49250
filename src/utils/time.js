// Times are shown and taken in the business's zone, whatever the phone's own.
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const toIso = (time) => new Date(+time).toISOString();
export const roundUp = (ms, step) => Math.ceil(ms / step) * step;
export const isPast = (time, now) => now > Date.parse(time);

export function formatAge(time, now) {
  const age = now - Date.parse(time);
  if (age < HOUR) return `${Math.max(1, Math.floor(age / MINUTE))} min`;
  if (age < 48 * HOUR) return `${Math.floor(age / HOUR)} h`;
  return `${Math.floor(age / (24 * HOUR))} d`;
}

export function createCalendar(timeZone) {
  const inZone = { in: tz(timeZone) };
  const show = (time, pattern) => format(new Date(time), pattern, inZone);
  const daysAhead = (time, now) => differenceInCalendarDays(new Date(time), now, inZone);

  function when(time, now) {
    const days = daysAhead(time, now);
    if (days in NEAR_DAYS) return `${NEAR_DAYS[days]} ${show(time, 'HH:mm')}`;
    if (days > 0 && days < 7) return show(time, 'EEE HH:mm');
    return show(time, Math.abs(days) < 180 ? 'd MMM HH:mm' : 'd MMM yyyy HH:mm');
  }

  const midSentence = (time, now) =>
    daysAhead(time, now) in NEAR_DAYS ? when(time, now).toLowerCase() : when(time, now);

  return {
    show,
    daysAhead,
    when,
    due: (time, now) => `Due ${midSentence(time, now)}`,
    delivered: (time, now) => `Delivered ${midSentence(time, now)}`,
    window(start, end, now) {
      const isOneDay = daysAhead(end, Date.parse(start)) === 0;
      return `${when(start, now)} – ${isOneDay ? show(end, 'HH:mm') : when(end, now)}`;
    },
    addDays: (time, days) => toIso(addDays(new Date(time), days, inZone)),
    fromWallClock: (text) => toIso(parseISO(text, inZone)),
  };
}
