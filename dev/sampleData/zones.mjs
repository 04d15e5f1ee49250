/** A time zone whose clocks now show this hour. */
export function zoneWhereHourIs(hour) {
  const hoursAhead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // Etc zones count the other way: Etc/GMT-5 is five hours ahead.
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}
