import { msg, verbatim } from '@countersign/messages';
import type { BankFileSummary } from '../bank-files/schemas';
import type { Day } from '../calendar';
import type { ReminderSection } from './daily-digest';
import { workingDaysBetween } from './working-days';

const REMIND_AFTER_WORKING_DAYS = 3;
const MOST_LINES = 10;

/** The wait starts on the day on which the bank was to pay. */
export function unconfirmedFilesSection(open: readonly BankFileSummary[], today: Day): ReminderSection[] {
  const late = open.filter(({ executeOn }) => workingDaysBetween(executeOn, today) >= REMIND_AFTER_WORKING_DAYS);
  const lines = late.slice(0, MOST_LINES).map(({ id, messageId, totals, executeOn }) => ({
    requestId: null,
    bankFileId: id,
    label: verbatim(messageId),
    notes: [...totals.map((amount) => msg('general.amount', { amount })), msg('bankFile.wasDueOn', { executeOn })],
  }));
  return lines.length > 0 ? [{ topic: 'bank_file', lines, more: late.length - lines.length }] : [];
}
