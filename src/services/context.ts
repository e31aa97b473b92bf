import type { Database } from '@/database/schema';
import { toCalendarDate, type CalendarDate, type Timestamp } from '@/domain/dates';
import type { DeviceServices } from '@/platform/DeviceServices';

/** The first argument of every service that reads or writes records. */
export interface ServiceContext extends DeviceServices {
  database: Database;
}

type Clock = Pick<DeviceServices, 'getCurrentTime'>;

export function getTimestamp(clock: Clock): Timestamp {
  return clock.getCurrentTime().toISOString();
}

export function getToday(clock: Clock): CalendarDate {
  return toCalendarDate(clock.getCurrentTime());
}
