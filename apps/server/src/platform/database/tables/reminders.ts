import type { Day } from '@countersign/core';

export interface ReminderTables {
  /**
   * The last day on which each person was sent the daily mail. The process that sets it to today sends today's mail.
   */
  dailyMails: { userId: string; day: Day };
  /** The days on which everyone's daily mail has been seen to. */
  remindedDays: { day: Day };
  /** The people who chose the daily mail alone. */
  dailyReaders: { userId: string };
  /** Who has been notified that a renewal is due. The rows go once it is answered. */
  renewalReminders: { requestSeq: number; userId: string; remindedOn: Day };
}
