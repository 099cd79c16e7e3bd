import { msg, type Message } from '@countersign/messages';
import type { SupplierAccount } from '../model/bank-account';
import { formatIban } from '../money/iban';
import type { SupplierAccountView } from './schemas';

const MAX_NAMED = 3;

interface OtherAccounts {
  /** All of the supplier's accounts, the oldest first. */
  history: readonly SupplierAccount[];
  /** The names of the other suppliers that have the same IBAN now. */
  sharedWith: readonly string[];
}

/** The warnings for the person who confirms a waiting account. An account that follows a confirmed one always has some. */
export function accountWarnings({ iban, status }: SupplierAccount, { history, sharedWith }: OtherAccounts): Message[] {
  if (status !== 'waiting') return [];
  const warnings: Message[] = [];
  const former = history.findLast(({ confirmedAt }) => confirmedAt !== null);
  if (former?.iban === iban) warnings.push(msg('bankAccount.warning.sameIban', { holder: former.holder }));
  else if (former) warnings.push(msg('bankAccount.warning.replaces', { iban: formatIban(former.iban) }));
  if (former && former.iban.slice(0, 2) !== iban.slice(0, 2)) warnings.push(msg('bankAccount.warning.otherCountry'));

  const refused = history.findLast((earlier) => earlier.status === 'refused' && earlier.iban === iban);
  if (refused) warnings.push(msg('bankAccount.warning.refusedBefore', { reason: refused.comment ?? '' }));
  if (sharedWith.length > 0)
    warnings.push(msg('bankAccount.warning.shared', { names: sharedWith.slice(0, MAX_NAMED) }));
  return warnings;
}

/** Whether a screen may offer it to be confirmed together with others. */
export const isRoutineAccount = ({ canConfirm, warnings }: SupplierAccountView) => canConfirm && warnings.length === 0;
