import { addDays, dayIn, daysBetween, type Day, type Instant } from '../calendar';

const A_MONDAY = '1970-01-05';
const REMINDER_HOUR = 7;

function workingDaysBefore(day: Day): number {
  const days = daysBetween(A_MONDAY, day);
  return Math.floor(days / 7) * 5 + Math.min(days % 7, 5);
}

/** Mondays to Fridays, with the first day and without the last. */
export function workingDaysBetween(from: Day, to: Day): number {
  return workingDaysBefore(to) - workingDaysBefore(from);
}

const isWorkingDay = (day: Day) => workingDaysBetween(day, addDays(day, 1)) === 1;

export function nextWorkingDay(day: Day): Day {
  const next = addDays(day, 1);
  return isWorkingDay(next) ? next : nextWorkingDay(next);
}

export function isReminderTime(timeZone: string, now: Instant): boolean {
  const hour = new Date(now).toLocaleTimeString('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  return isWorkingDay(dayIn(timeZone, now)) && Number(hour) >= REMINDER_HOUR;
}
