import { msg } from '@countersign/messages';
import { daysBetween, type Day } from '../calendar';
import { checkNotFuture, checkNotPast, requireComment } from '../model/input-checks';
import type { TransferStatus } from '../model/vocabulary';
import { checkHoldsAny, type PersonWithRoles, type Role } from '../people/person';
import { invalid, refuse, type CheckResult } from '../refusal';
import type { BankFileStatus, BankFileSummary, ConfirmBankFileInput } from './schemas';

/** A file shows account numbers. Auditors read it too. */
export const BANK_FILE_READERS: readonly Role[] = ['finance', 'admin'];

export const checkMayUseBank = (person: PersonWithRoles) => checkHoldsAny(person, ['finance']);

const MOST_DAYS_AHEAD = 365;

export function checkExecutionDay(executeOn: Day, today: Day): CheckResult {
  return daysBetween(today, executeOn) > MOST_DAYS_AHEAD
    ? invalid('executeOn', msg('bankFile.tooFarAhead'))
    : checkNotPast('executeOn', executeOn, today);
}

export function bankFileStatus(transfers: readonly { status: TransferStatus }[]): BankFileStatus {
  if (transfers.some(({ status }) => status === 'sent')) return 'open';
  return transfers.every(({ status }) => status === 'cancelled') ? 'cancelled' : 'confirmed';
}

export const checkFileIsOpen = ({ status }: Pick<BankFileSummary, 'status'>): CheckResult =>
  status === 'open' ? undefined : refuse('bank_file_closed', { message: msg(`bankFile.already.${status}`) });

export function checkConfirmation(
  { paidOn, failed = [] }: ConfirmBankFileInput,
  { madeOn, transfers }: { madeOn: Day; transfers: readonly { endToEndId: string; status: TransferStatus }[] },
  today: Day,
): CheckResult {
  const open = new Set(transfers.filter(({ status }) => status === 'sent').map(({ endToEndId }) => endToEndId));
  if (failed.some((id) => !open.has(id))) return invalid('failed', msg('bankFile.unknownTransfer'));
  if (paidOn < madeOn) return invalid('paidOn', msg('bankFile.paidBeforeMade', { madeOn }));
  return checkNotFuture('paidOn', paidOn, today);
}

/** The transfers to enter by hand are on the screen from the start, so they can be at the bank without a download. */
export const mayBeAtBank = ({ downloadedAt, byHandCount }: Pick<BankFileSummary, 'downloadedAt' | 'byHandCount'>) =>
  downloadedAt !== null || byHandCount > 0;

export function checkCancellation(
  comment: string | null | undefined,
  file: Parameters<typeof mayBeAtBank>[0],
): CheckResult {
  return mayBeAtBank(file) ? requireComment(comment, msg('bankFile.sayWhyNotExecuted')) : undefined;
}

export const checkReturnReason = (comment: string | null | undefined): CheckResult =>
  requireComment(comment, msg('bankFile.sayWhyReturned'));
