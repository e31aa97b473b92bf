import { addCalendarDays, formatCalendarDate, formatRelativeTime } from '@/domain/dates';

test.each([
  ['d MMM yyyy', '4 Feb 2027'],
  ['MMM d, yyyy', 'Feb 4, 2027'],
  ['dd/MM/yyyy', '04/02/2027'],
  ['MM/dd/yyyy', '02/04/2027'],
  ['yyyy-MM-dd', '2027-02-04'],
])('formats a date as %s', (dateFormat, expectedText) => {
  expect(formatCalendarDate('2027-02-04', dateFormat)).toBe(expectedText);
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-10T14:59:40', 'Just now'],
  ['2027-01-10T14:50', '10 min ago'],
  ['2027-01-10T09:30', '5 h ago'],
  ['2027-01-09T23:00', 'Yesterday'],
  ['2027-01-06T12:00', '6 Jan'],
  ['2026-12-14T12:00', '14 Dec 2026'],
])('describes the local time %s as "%s"', (localTime, expectedText) => {
  const now = new Date('2027-01-10T15:00');
  expect(formatRelativeTime(new Date(localTime).toISOString(), now, 'd MMM yyyy')).toBe(expectedText);
});
