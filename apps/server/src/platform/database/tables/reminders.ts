import type { Day } from '@countersign/core';

export interface ReminderTables {
  dailyMails: { userId: string; day: Day };
}
