import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

const FORMATS = {
  time: 'h:mm a',
  weekday: 'ddd',
  dayOfMonth: 'D',
  month: 'MMMM',
  dayAndMonth: 'D MMM',
  shortDate: 'ddd D MMM',
  longDate: 'dddd D MMMM',
  fullDate: 'dddd D MMMM YYYY',
  // A no-break space keeps am or pm on the line of its time.
  unbrokenTime: 'h:mm\u00A0a',
  dateAndTime: 'ddd D MMM, h:mm\u00A0a',
} as const;

type TimeFormat = keyof typeof FORMATS;

// UTC mode keeps the device's time zone and daylight saving out of the result.
function parseWallClock(timestamp: string): Dayjs {
  return dayjs.utc(timestamp.slice(0, WALL_CLOCK_LENGTH));
}

/** Formats the wall-clock part of a server timestamp, which is in the association's time zone. */
export function formatTimestamp(timestamp: string, format: TimeFormat): string {
  return parseWallClock(timestamp).format(FORMATS[format]);
}

/** Counts the association's calendar days from `nowMs` to `timestamp`: 0 is today, -1 is yesterday. */
export function countDaysUntil(timestamp: string, nowMs: number): number {
  const wallClockMs = parseWallClock(timestamp).valueOf();
  const offsetMs = wallClockMs - Date.parse(timestamp.replace(/\.\d+/, ''));
  return Math.floor(wallClockMs / DAY_MS) - Math.floor((nowMs + offsetMs) / DAY_MS);
}

/** Formats a time in the device's time zone, with its date unless that is today. */
export function formatDeviceTime(timeMs: number, nowMs: number): string {
  const time = dayjs(timeMs);
  return time.format(time.isSame(nowMs, 'day') ? FORMATS.unbrokenTime : FORMATS.dateAndTime);
}

/** Returns the association's calendar date of a server timestamp, as YYYY-MM-DD. */
export function getDatePart(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}
