import { isBackupReminderDue } from '@/domain/backup';

const TODAY = '2027-03-31';
const getDaysAgo = (dayCount) => new Date(2027, 2, 31 - dayCount, 18).toISOString();

describe('isBackupReminderDue', () => {
  it.each([
    ['nothing is unexported', null, null, false],
    ['a change is 29 days old', getDaysAgo(29), null, false],
    ['a change is 30 days old', getDaysAgo(30), null, true],
    ['the reminder was dismissed 29 days ago', getDaysAgo(90), getDaysAgo(29), false],
    ['the reminder was dismissed 30 days ago', getDaysAgo(90), getDaysAgo(30), true],
  ])('when %s', (_name, unexportedSince, dismissedAt, expected) => {
    expect(isBackupReminderDue(unexportedSince, dismissedAt, TODAY)).toBe(expected);
  });
});
