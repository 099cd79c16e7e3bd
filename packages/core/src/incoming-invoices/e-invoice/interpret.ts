import { NOTHING_READ, type ReadInvoice } from '../read-invoice';
import { chargesOf, linesOf } from './lines';
import { partiesOf } from './parties';
import { paymentMeansOf } from './payment-means';
import { paymentTermsOf } from './payment-terms';
import type { StatedInvoice } from './stated-invoice';
import { dayOf, decimalOf, distinctBy, figuresIn, nameOf, proseOf, referenceOf, type Figures } from './values';

/** The codes of UNTDID 1001 that EN 16931 counts as credit notes. Self-billing (389) is not one. */
const CREDIT_NOTES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '502', '503', '532'];

/** UBL puts a note's subject code before its text. */
const SUBJECT_CODE = /^#[A-Z]{3}#/;

function amountsOf(stated: StatedInvoice, figures: Figures) {
  const { amount } = figures;
  // Tax may be stated a second time, in the currency in which the seller accounts for it.
  const inOwnCurrency = ({ currency = stated.currency }: { currency?: string }) => currency === stated.currency;
  return {
    net: amount(stated.net),
    tax: amount(stated.taxTotals.find(inOwnCurrency)?.tax),
    total: amount(stated.total),
    prepaid: amount(stated.prepaid),
    rounding: amount(stated.rounding),
    payable: amount(stated.payable),
    taxRates: stated.taxRates.filter(inOwnCurrency).map(({ rate, category, net, tax, exemptionReason }) => ({
      rate: decimalOf(rate),
      category: nameOf(category),
      net: amount(net),
      tax: amount(tax),
      exemptionReason: proseOf(exemptionReason),
    })),
    charges: chargesOf(stated.charges, figures),
  };
}

function referencesOf(stated: StatedInvoice) {
  const earlier = stated.earlierInvoices.flatMap(({ number, issuedOn }) => {
    const invoiceNumber = referenceOf(number);
    return invoiceNumber ? { invoiceNumber, issuedOn: dayOf(issuedOn) } : [];
  });
  return {
    orderReference: referenceOf(stated.orderReference),
    buyerReference: referenceOf(stated.buyerReference),
    deliveryNote: referenceOf(stated.deliveryNote),
    deliveredOn: dayOf(stated.deliveredOn),
    periodFrom: dayOf(stated.periodFrom),
    periodTo: dayOf(stated.periodTo),
    earlierInvoices: distinctBy(earlier, ({ invoiceNumber }) => invoiceNumber),
  };
}

/**
 * What an e-invoice's terms mean. Its totals are taken as it states them, and never worked out.
 * UBL has a syntax for credit notes alone, which outweighs the type code.
 */
export function interpretEInvoice(stated: StatedInvoice, syntax: { creditNote: boolean }): ReadInvoice {
  const currency = nameOf(stated.currency?.toUpperCase());
  const creditNote = syntax.creditNote || CREDIT_NOTES.includes(stated.typeCode ?? '');
  const figures = figuresIn(currency, creditNote ? -1 : 1);
  return {
    invoiceNumber: nameOf(stated.number),
    typeCode: nameOf(stated.typeCode),
    creditNote,
    issuedOn: dayOf(stated.issuedOn),
    currency,
    ...amountsOf(stated, figures),
    ...partiesOf(stated),
    ...referencesOf(stated),
    ...paymentMeansOf(stated),
    ...paymentTermsOf(stated, figures),
    notes: stated.notes.flatMap(({ text }) => proseOf(text?.replace(SUBJECT_CODE, '')) ?? []),
    attachmentNames: stated.attachments.flatMap(({ name }) => nameOf(name) ?? []),
    lines: linesOf(stated.lines, figures),
    mentions: NOTHING_READ.mentions,
  };
}
