import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the device's time zone. Compares correctly as a string and never passes through UTC. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

/** date-fns patterns. */
export const DATE_FORMATS = ['d MMM yyyy', 'MMM d, yyyy', 'dd/MM/yyyy', 'MM/dd/yyyy', 'yyyy-MM-dd'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export function toCalendarDate(time: Date): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns local noon, which daylight saving time cannot move to another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function formatCalendarDate(date: CalendarDate, dateFormat: DateFormat): string {
  return format(parseCalendarDate(date), dateFormat);
}

/** Returns an empty string for null. */
export function formatOptionalDate(date: CalendarDate | null, dateFormat: DateFormat): string {
  return date === null ? '' : formatCalendarDate(date, dateFormat);
}

export function formatTimestamp(timestamp: Timestamp, dateFormat: DateFormat): string {
  return format(parseISO(timestamp), `${dateFormat}, HH:mm`);
}

/** Returns "10 min ago" or "Yesterday" for a recent `timestamp`, otherwise its date. */
export function formatRelativeTime(timestamp: Timestamp, now: Date, dateFormat: DateFormat): string {
  const time = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, time);
  const dayCount = differenceInCalendarDays(now, time);
  if (minuteCount === 0) return 'Just now';
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount > 0 && dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (!isSameYear(time, now)) return format(time, dateFormat);
  return format(time, dateFormat.startsWith('M') ? 'MMM d' : 'd MMM');
}
