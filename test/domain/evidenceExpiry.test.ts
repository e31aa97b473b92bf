import { execFileSync } from 'node:child_process';

import { describeExpiry } from '@/domain/evidenceExpiry';

test.each([
  [null, 'No expiry date'],
  ['2027-01-09', 'on 9 Jan 2027'],
  ['2027-01-10', 'today'],
  ['2027-01-11', 'tomorrow'],
  ['2027-02-09', 'in 30 days'],
  ['2027-02-10', 'Valid until 10 Feb 2027'],
])('describes the expiry date %s as "%s"', (expiresOn, expectedText) => {
  expect(describeExpiry(expiresOn, '2027-01-10', 'd MMM yyyy')).toBe(expectedText);
});

/** Jest cannot change the time zone of its own process. */
function getStatusesInTimeZone(timeZone, instant, expiryDates) {
  const script = `
    const { toCalendarDate } = require('./src/domain/dates.ts');
    const { getExpiryStatus } = require('./src/domain/workforce.ts');
    const today = toCalendarDate(new Date('${instant}'));
    console.log(JSON.stringify(${JSON.stringify(expiryDates)}.map((date) => getExpiryStatus(date, today))));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options));
}

// It is 10 March locally but not in UTC, and daylight saving time changes within the 30 days in both zones.
test.each([
  ['Pacific/Auckland', '2027-03-10T00:30+13:00'],
  ['America/Los_Angeles', '2027-03-10T23:30-08:00'],
])('judges yesterday, today, day 30 and day 31 by the local date in %s', (timeZone, instant) => {
  const statuses = getStatusesInTimeZone(timeZone, instant, ['2027-03-09', '2027-03-10', '2027-04-09', '2027-04-10']);
  expect(statuses).toEqual(['expired', 'expiring', 'expiring', 'valid']);
});
