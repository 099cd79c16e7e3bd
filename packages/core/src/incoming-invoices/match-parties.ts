import { taxKeyOf } from '../tax-number';
import { fold } from '../text-matching';
import type { ReadInvoice } from './read-invoice';

/** A supplier or the company itself. */
export interface Party {
  name: string;
  taxNumber: string;
  /** A supplier's counts only once it is confirmed. */
  iban?: string | null;
}

const LEGAL_FORMS = new Set(
  (
    'ab ag and aps as bv bvba co company corp corporation cv ek eurl gbr gmbh inc incorporated kg limited llc llp ltd ' +
    'nv ohg oy plc sa sarl sas sasu se sl slu spa sprl srl ug vof'
  ).split(' '),
);
const LONGEST_NAME = 200;
const MAX_NAMES = 4;
const MAX_TAX_NUMBERS = 10;
const MAX_ACCOUNTS = 10;

const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

/** The folded name without the legal form at its end, so `Birch GmbH & Co. KG` is `birch`. */
export function bareName(name: string): string {
  const words = fold(name.slice(0, LONGEST_NAME).replace(/\p{Cc}/gu, ' '))
    .trim()
    .split(' ');
  const last = words.map(lettersOf).findLastIndex((word) => word !== '' && !LEGAL_FORMS.has(word));
  return (last < 0 ? words : words.slice(0, last + 1)).join(' ').replace(/[,.]$/, '');
}

/** One of the two may go on after a comma, with a branch or a department. */
function isSameName(one: string, other: string): boolean {
  const keyOf = (name = '') => lettersOf(bareName(name));
  const startsWith = (long: string, short: string) => keyOf(long.split(/,| - /)[0]) === keyOf(short);
  return keyOf(one) === keyOf(other) || startsWith(one, other) || startsWith(other, one);
}

const withoutCountry = (key: string) => key.replace(/^[a-z]{2}/, '');

/** People often store a VAT number without its country, or without the word that ends a Norwegian or Swiss one. */
function spellingsOf(key: string): string[] {
  const short = key.replace(/(mva|mwst|tva|iva)$/, '');
  return [key, short, withoutCountry(key), withoutCountry(short)];
}

const isSameTaxKey = (one: string, other: string | null) =>
  other !== null && (spellingsOf(one).includes(other) || spellingsOf(other).includes(one));

/** A company has both a VAT number and a national one, so only two of the same form prove two companies. */
function contradicts(stated: string | null, known: string): boolean {
  const [one, other] = [taxKeyOf(stated ?? ''), taxKeyOf(known)];
  if (!one || !other || isSameTaxKey(one, other)) return false;
  return (one === withoutCountry(one)) === (other === withoutCountry(other));
}

/** All that may identify the seller. An ordinary PDF also mentions the company itself, which is left out. */
export function sellerClues(read: ReadInvoice, company: Party): { taxKeys: string[]; names: string[] } {
  const identifiers = read.sellerIdentifiers.flatMap(({ kind, id }) => (kind === 'other' ? [] : id));
  const keysOf = (numbers: string[]) => numbers.flatMap((number) => taxKeyOf(number) ?? []);
  const taxKeys = [
    ...keysOf([read.sellerTaxNumber ?? '', ...identifiers]),
    ...keysOf(read.mentions.taxNumbers).filter((key) => !isSameTaxKey(key, taxKeyOf(company.taxNumber))),
  ].slice(0, MAX_TAX_NUMBERS);
  const mentioned = read.mentions.names.filter((name) => !isSameName(name, company.name));
  return {
    taxKeys: [...new Set([...taxKeys, ...taxKeys.flatMap(spellingsOf)])],
    names: [read.sellerName ?? [], read.sellerTradingName ?? [], mentioned].flat().slice(0, MAX_NAMES),
  };
}

export const hasNameOf = (read: ReadInvoice, supplier: Party, company: Party) =>
  sellerClues(read, company).names.some((name) => isSameName(name, supplier.name));

/** The IBANs to which an invoice asks us to pay. A credit note or a direct debit asks for no transfer. */
export function accountsToPay({ accounts, creditNote, directDebit }: ReadInvoice, company: Party) {
  if (creditNote || directDebit) return [];
  return accounts.filter(({ number, isIban }) => isIban && number !== company.iban).slice(0, MAX_ACCOUNTS);
}

/**
 * The supplier with the seller's tax number, or else the only one with its name, or else the only one with its IBAN.
 * The IBAN comes last because a factoring company's serves many suppliers. An active one comes first.
 */
export function findSupplier<Supplier extends Party & { active?: boolean }>(
  read: ReadInvoice,
  suppliers: readonly Supplier[],
  company: Party,
): Supplier | undefined {
  const { taxKeys, names } = sellerClues(read, company);
  const preferActive = (found: Supplier[]) =>
    found.some(({ active }) => active) ? found.filter(({ active }) => active) : found;
  for (const key of taxKeys) {
    const [holder] = preferActive(suppliers.filter(({ taxNumber }) => taxKeyOf(taxNumber) === key));
    if (holder) return holder;
  }
  const possible = suppliers.filter(({ taxNumber }) => !contradicts(read.sellerTaxNumber, taxNumber));
  const ibans = accountsToPay(read, company).map(({ number }) => number);
  return names
    .flatMap((name) => [
      possible.filter((supplier) => fold(supplier.name) === fold(name)),
      possible.filter((supplier) => isSameName(supplier.name, name)),
    ])
    .concat([possible.filter(({ iban }) => iban && ibans.includes(iban))])
    .map(preferActive)
    .find((namesakes) => namesakes.length === 1)?.[0];
}

export function haveSameSeller(one: ReadInvoice, other: ReadInvoice, company: Party): boolean {
  if (contradicts(one.sellerTaxNumber, other.sellerTaxNumber ?? '')) return false;
  const [ours, theirs] = [sellerClues(one, company), sellerClues(other, company)];
  return (
    ours.taxKeys.some((key) => theirs.taxKeys.includes(key)) ||
    ours.names.some((name) => theirs.names.some((each) => isSameName(name, each)))
  );
}

/** What shows that an invoice is addressed to someone else, if anything does. */
export function otherBuyerSign({ buyerName, buyerTaxNumber }: ReadInvoice, company: Party) {
  if (contradicts(buyerTaxNumber, company.taxNumber)) return 'taxNumber';
  const key = taxKeyOf(buyerTaxNumber ?? '');
  if (key && isSameTaxKey(key, taxKeyOf(company.taxNumber))) return undefined;
  return buyerName && !isSameName(buyerName, company.name) ? 'name' : undefined;
}
