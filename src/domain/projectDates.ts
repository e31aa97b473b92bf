import type { CalendarDate } from './dates';
import type { ContentFields } from './documents';

type ProjectDates = Pick<ContentFields, 'startDate' | 'endDate' | 'reviewDate'>;

/** Returns the message for each date that precedes `startDate`. */
export function getProjectDateErrors({ startDate, endDate, reviewDate }: ProjectDates) {
  const isBeforeStart = (date: CalendarDate | null) => date !== null && date < startDate;
  return {
    endDate: isBeforeStart(endDate) ? 'The end date is before the start date.' : undefined,
    reviewDate: isBeforeStart(reviewDate) ? 'The review date is before the start date.' : undefined,
  };
}
