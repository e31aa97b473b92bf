import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatCalendarDate, parseCalendarDate, type CalendarDate, type DateFormat } from './dates';
import { getExpiryStatus } from './workforce';

/** Returns the text that follows the expiry badge: "on 9 Jan 2027", "in 12 days", or "Valid until 3 Mar 2029". */
export function describeExpiry(expiresOn: CalendarDate | null, today: CalendarDate, dateFormat: DateFormat): string {
  if (expiresOn === null) return 'No expiry date';
  const status = getExpiryStatus(expiresOn, today);
  if (status === 'expired') return `on ${formatCalendarDate(expiresOn, dateFormat)}`;
  if (status === 'valid') return `Valid until ${formatCalendarDate(expiresOn, dateFormat)}`;
  const dayCount = differenceInCalendarDays(parseCalendarDate(expiresOn), parseCalendarDate(today));
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
