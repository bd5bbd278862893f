// A day is a `YYYY-MM-DD` string in Europe/Rome, so days compare with < and ===.

const MILLISECONDS_PER_DAY = 86_400_000;

const romeDateFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: "Europe/Rome",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

/** @param {Date | string | number} [instant] defaults to now */
export function getRomeDay(instant = Date.now()) {
  const [month, dayOfMonth, year] = romeDateFormat.format(new Date(instant)).split("/");
  return `${year}-${month}-${dayOfMonth}`;
}

export function subtractDays(day, dayCount) {
  return new Date(Date.parse(day) - dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(earlierDay, laterDay) {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / MILLISECONDS_PER_DAY;
}
