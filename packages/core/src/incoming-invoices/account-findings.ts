import { msg } from '@countersign/messages';
import { isCurrentAccount } from '../bank-accounts/account-actions';
import type { BankAccount } from '../model/bank-account';
import { formatIban, isValidIban } from '../money/iban';
import type { Check, InvoiceContext } from './invoice-context';
import { accountsToPay } from './match-parties';

/** An invoice often lists several accounts. It is enough that the confirmed one is among them, since only that is paid. */
export const otherBankAccount: Check = ({ read, company, order, supplier, supplierAccounts = [] }) => {
  const ibans = accountsToPay(read, company).map(({ number }) => number);
  const [first] = ibans;
  const { name } = order?.supplier ?? supplier ?? {};
  if (!first || !name) return undefined;

  const current = supplierAccounts.find(isCurrentAccount);
  const statesCurrent = current && ibans.includes(current.iban);
  const about = { stated: formatIban(first), name };
  if (current?.status === 'confirmed')
    return statesCurrent ? undefined : msg('finding.otherAccount', { ...about, known: formatIban(current.iban) });

  const refused = supplierAccounts.find(({ status, iban }) => status === 'refused' && ibans.includes(iban));
  if (refused) return msg('finding.refusedAccount', { stated: formatIban(refused.iban), name });
  const former = supplierAccounts.findLast(({ confirmedAt }) => confirmedAt !== null);
  if (current) return statesCurrent && !former ? undefined : msg('finding.unconfirmedAccount', about);
  // Removing an account, or having a forged one refused, must not make the next forgery look ordinary.
  if (!former || ibans.includes(former.iban)) return undefined;
  return msg('finding.formerAccount', { ...about, known: formatIban(former.iban) });
};

/** The invoice's account, to start the form with, if the supplier does not have it. Only a company that pays by file needs it. */
export function accountToEnter(context: InvoiceContext): BankAccount | undefined {
  const { read, company, order, supplier, supplierAccounts = [] } = context;
  const payee = order?.supplier ?? supplier;
  const current = supplierAccounts.find(isCurrentAccount);
  const stated = accountsToPay(read, company);
  const account = stated.find(({ number }) => isValidIban(number));
  if (!payee || !account || !(company.iban ?? current) || stated.some(({ number }) => number === current?.iban))
    return undefined;
  const holder = account.holder ?? read.payeeName ?? read.sellerName ?? payee.name;
  return { iban: account.number, bic: account.bic, holder };
}
