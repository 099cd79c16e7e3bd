import { msg } from '@countersign/messages';
import type { Instant } from '../calendar';
import { CURRENT_ACCOUNT_STATUSES, type BankAccount, type SupplierAccount } from '../model/bank-account';
import { holds, type Person } from '../people/person';
import { invalid, refuse, type Refusal } from '../refusal';
import type { AccountRefusalInput, SeenAccount, SupplierAccountInput } from './schemas';
import { checkMayConfirmBankAccounts, checkMayEnterBankAccounts, checkSecondPerson } from './two-people';

// Nothing here brings an earlier account back. It may have been replaced because it belonged to a fraudster.

export interface BankAccountContext {
  actor: Person;
  now: Instant;
  /** The supplier's newest account, whatever has become of it. */
  latest: SupplierAccount | undefined;
}

export interface AccountChange {
  before: SupplierAccount | null;
  after: SupplierAccount;
}

/** A repeat has no changes, so that a call whose answer was lost can be sent again. */
export interface AccountResult {
  ok: true;
  account: SupplierAccount;
  changes: AccountChange[];
}

export const isCurrentAccount = ({ status }: Pick<SupplierAccount, 'status'>) =>
  CURRENT_ACCOUNT_STATUSES.some((each) => each === status);

const currentOf = ({ latest }: BankAccountContext) => (latest && isCurrentAccount(latest) ? latest : undefined);

const unchanged = (account: SupplierAccount): AccountResult => ({ ok: true, account, changes: [] });

function changed(before: SupplierAccount, change: Partial<SupplierAccount>): AccountResult {
  const after = { ...before, ...change };
  return { ok: true, account: after, changes: [{ before, after }] };
}

const ending = ({ actor, now }: BankAccountContext) => ({ endedById: actor.id, endedAt: now });

const changedMeanwhile = () => refuse('stale_version', { message: msg('bankAccount.changedMeanwhile') });

const hasSameDetails = (one: BankAccount, other: BankAccount) =>
  one.iban === other.iban && one.bic === other.bic && one.holder === other.holder;

export function enterAccount(
  context: BankAccountContext & { id: string; supplierId: string; ownIban: string | null },
  { iban, bic = null, holder, replacesId }: SupplierAccountInput,
): AccountResult | Refusal {
  const { actor, now, latest, id, supplierId, ownIban } = context;
  const refusal = checkMayEnterBankAccounts(actor);
  if (refusal) return refusal;
  const current = currentOf(context);
  if (current && hasSameDetails(current, { iban, bic, holder })) return unchanged(current);
  if (replacesId !== undefined && replacesId !== (current?.id ?? null)) return changedMeanwhile();
  if (iban === ownIban) return invalid('iban', msg('bankAccount.ownAccount'));

  // Correcting the holder's name does not vouch for the IBAN, so whoever entered that still cannot confirm it.
  const corrected = current?.status === 'waiting' && current.iban === iban ? current : undefined;
  const account: SupplierAccount = {
    id,
    supplierId,
    position: latest ? latest.position + 1 : 0,
    iban,
    bic,
    holder,
    status: 'waiting',
    enteredByIds: [...(corrected?.enteredByIds ?? []).filter((each) => each !== actor.id), actor.id],
    enteredByAdministrator: holds(actor, 'admin') && (corrected?.enteredByAdministrator ?? true),
    enteredAt: now,
    confirmedById: null,
    confirmedAt: null,
    endedById: null,
    endedAt: null,
    comment: null,
  };
  const replaced = current ? changed(current, { status: 'replaced', ...ending(context) }).changes : [];
  return { ok: true, account, changes: [...replaced, { before: null, after: account }] };
}

function accountAsSeen(
  { actor, latest }: BankAccountContext,
  { iban, accountId }: SeenAccount,
): SupplierAccount | Refusal {
  const refusal = checkMayConfirmBankAccounts(actor);
  if (refusal) return refusal;
  if (!latest) return refuse('not_found');
  return latest.iban === iban && latest.id === (accountId ?? latest.id) ? latest : changedMeanwhile();
}

export function confirmAccount(context: BankAccountContext, seen: SeenAccount): AccountResult | Refusal {
  const { actor, now } = context;
  const account = accountAsSeen(context, seen);
  if ('code' in account) return account;
  if (!isCurrentAccount(account)) return changedMeanwhile();
  const refusal = checkSecondPerson(actor, account);
  if (refusal) return refusal;
  if (account.status === 'confirmed') return unchanged(account);
  return changed(account, { status: 'confirmed', confirmedById: actor.id, confirmedAt: now });
}

/** A refusal also counts if someone else has just confirmed the account, since it can only stop payments. */
export function refuseAccount(context: BankAccountContext, input: AccountRefusalInput): AccountResult | Refusal {
  const account = accountAsSeen(context, input);
  if ('code' in account) return account;
  const refusal = checkSecondPerson(context.actor, account);
  if (refusal) return refusal;
  if (account.status === 'refused') return unchanged(account);
  if (!isCurrentAccount(account)) return changedMeanwhile();
  return changed(account, { status: 'refused', comment: input.comment, ...ending(context) });
}

/** One person is enough, since it can only stop payments. */
export function removeAccount(context: BankAccountContext, accountId?: string): AccountResult | Refusal {
  const { actor, latest } = context;
  const refusal = checkMayEnterBankAccounts(actor);
  if (refusal) return refusal;
  if (!latest) return refuse('not_found');
  if (!isCurrentAccount(latest)) return unchanged(latest);
  if (accountId && accountId !== latest.id) return changedMeanwhile();
  return changed(latest, { status: 'removed', ...ending(context) });
}
