import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatCalendarDate, parseCalendarDate, type CalendarDate, type DateFormat } from './dates';
import { getExpiryStatus } from './workforce';

/** Returns, for example, "Expired 9 Jan 2027", "Expires in 12 days" or "Valid until 3 Mar 2029". */
export function describeExpiry(expiresOn: CalendarDate | null, today: CalendarDate, dateFormat: DateFormat): string {
  if (expiresOn === null) return 'No expiry date';
  const status = getExpiryStatus(expiresOn, today);
  if (status === 'expired') return `Expired ${formatCalendarDate(expiresOn, dateFormat)}`;
  if (status === 'valid') return `Valid until ${formatCalendarDate(expiresOn, dateFormat)}`;
  const dayCount = differenceInCalendarDays(parseCalendarDate(expiresOn), parseCalendarDate(today));
  if (dayCount === 0) return 'Expires today';
  return dayCount === 1 ? 'Expires tomorrow' : `Expires in ${dayCount} days`;
}
