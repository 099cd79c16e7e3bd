import { normalIban } from '../../money/iban';
import type { ReadInvoice } from '../read-invoice';
import type { StatedInvoice } from './stated-invoice';
import { distinctBy, nameOf, numberOf } from './values';

// Codes of UNTDID 4461.
const DIRECT_DEBITS = ['49', '59'];
const CARDS = ['48', '54', '55'];

const IBAN = /^(?:IBAN:?)?([A-Z]{2}\d\d[A-Z\d]{8,30})$/;

function accountsOf({ paymentMeans }: StatedInvoice): ReadInvoice['accounts'] {
  const accounts = paymentMeans.flatMap(({ account, holder, bic }) => {
    const number = nameOf(account);
    if (!number) return [];
    const iban = IBAN.exec(normalIban(number))?.[1];
    return { number: iban ?? number, isIban: Boolean(iban), holder: nameOf(holder), bic: nameOf(bic) };
  });
  return distinctBy(accounts, ({ number }) => number);
}

function isPrepaidInFull(stated: StatedInvoice): boolean {
  const [total, prepaid, payable] = [stated.total, stated.prepaid, stated.payable].map((text) => numberOf(text));
  if (!total || total.eq(0) || prepaid?.eq(0)) return false;
  // Factur-X's smallest profile has no prepaid amount, and ZUGFeRD 1 may have no payable one.
  return (payable ?? total.minus(prepaid ?? 0)).eq(0);
}

export function paymentMeansOf(stated: StatedInvoice) {
  const accounts = accountsOf(stated);
  const codes = stated.paymentMeans.flatMap(({ code }) => code ?? []);
  // A card that is only one of several ways to pay has not been charged.
  const paidByCard = codes.length > 0 && codes.every((code) => CARDS.includes(code));
  return {
    payeeName: nameOf(stated.payeeName),
    iban: accounts.find(({ isIban }) => isIban)?.number ?? null,
    accounts,
    paymentReference: nameOf(stated.paymentReference),
    alreadyPaid: paidByCard || isPrepaidInFull(stated),
    directDebit: codes.some((code) => DIRECT_DEBITS.includes(code)),
  };
}
