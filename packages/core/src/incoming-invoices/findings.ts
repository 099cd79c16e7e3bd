import { msg, type SharedCatalogue } from '@countersign/messages';
import { duplicatesOf, type RecordedInvoice } from '../finance/duplicate-invoices';
import { InvoiceInput } from '../finance/input-schemas';
import { recordInvoice } from '../finance/invoice-actions';
import { sum } from '../money/money';
import { issueMessage } from '../schemas/issue-message';
import { shortened } from '../shortened';
import { otherBankAccount } from './account-findings';
import {
  advanceAssumed,
  advanceCounted,
  advanceNotRecorded,
  correction,
  voidedBefore,
} from './earlier-invoice-findings';
import type { Check, Finding, InvoiceContext, InvoiceDocument } from './invoice-context';
import { amountsOf, invoiceValuesOf, linesForOrder, recordingCurrency } from './invoice-values';
import { lineFindings } from './line-findings';
import { findSupplier, hasNameOf, haveSameSeller, otherBuyerSign } from './match-parties';
import type { FindingCode, InvoiceValues } from './schemas';
import { noTaxCode } from './stated-rates';
import { totalFindings } from './total-findings';

/** The code of UNTDID 1001 for an invoice whose lines ask for a part of the price, and bill no goods. */
const ADVANCE_INVOICE = '386';

const brief = (text: string | null) => shortened(text ?? '', 120);

function asRecorded(context: InvoiceContext, { read, addedAt }: InvoiceDocument): RecordedInvoice {
  return {
    number: read.invoiceNumber ?? '',
    // An unknown amount equals no other.
    amount: amountsOf({ ...context, read, order: undefined })?.amount ?? { minor: NaN, currency: '' },
    issuedOn: read.issuedOn ?? context.company.today,
    recordedAt: addedAt,
    shared: false,
    sharedTotal: null,
    requestNumber: '',
  };
}

const duplicate: Check = (context) => {
  const { read, source, supplier, company, shares, similar, earlierWithDigits } = context;
  if (!read.invoiceNumber || shares.length > 0) return undefined;
  const own = asRecorded(context, context);
  const [first, ...others] = duplicatesOf(own, similar);
  if (first) {
    const requests = [...new Set([first, ...others].map(({ requestNumber }) => requestNumber))];
    return msg('finding.recordedBefore', { number: first.number, amount: first.sharedTotal ?? first.amount, requests });
  }

  const isFromSameSeller = (other: InvoiceDocument) =>
    haveSameSeller(read, other.read, company) ||
    (supplier && findSupplier(other.read, [supplier], company)) ||
    // An ordinary PDF may show its seller only in a logo.
    ([source, other.source].includes('text') && read.total !== null && Number(read.total) === Number(other.read.total));
  const twin = earlierWithDigits.find(
    (other) => duplicatesOf(own, [asRecorded(context, other)]).length > 0 && isFromSameSeller(other),
  );
  return twin && msg('finding.addedBefore', { number: brief(twin.read.invoiceNumber), name: twin.name });
};

const otherBuyer: Check = ({ read, company }) => {
  const sign = otherBuyerSign(read, company);
  const stated = { name: read.buyerName, taxNumber: read.buyerTaxNumber };
  return sign && msg(`finding.otherBuyer.${sign}`, { stated: brief(stated[sign]), own: company[sign] });
};

const noOrder: Check = ({ order, started, shares, orderNumbers: [named], read, source }) => {
  if (order || shares.length > 0) return undefined;
  if (started) {
    const { number, status } = started;
    return msg(`finding.started.${status === 'rejected' || status === 'cancelled' ? status : 'waiting'}`, { number });
  }
  const reference = named ?? read.orderReference;
  if (reference) return msg('finding.unknownOrder', { reference: brief(reference) });
  return msg(source === 'scan' ? 'finding.noOrderChosen' : 'finding.noOrder');
};

const severalOrders: Check = ({ order, furtherOrders, unknownOrders, shares }) => {
  const total = shares[0]?.sharedTotal;
  if (total) {
    const amounts = shares.map(({ amount }) => ({ ...total, minor: amount.minor }));
    const requests = shares.map(({ requestNumber }) => requestNumber);
    return msg('finding.partlyRecorded', { recorded: sum(amounts, total.currency), total, requests });
  }
  if (order && unknownOrders.length > 0) return msg('finding.alsoUnknownOrders', { requests: unknownOrders });
  if (!order || furtherOrders.length === 0) return undefined;
  return msg('finding.severalOrders', { requests: [order.purchase.number, ...furtherOrders] });
};

const otherSupplier: Check = ({ read, order, supplier, company }) => {
  if (!order) return undefined;
  const ours = order.supplier;
  const candidates = supplier && supplier.name !== ours.name ? [ours, supplier] : [ours];
  // Leaves out which of them is active, since the order's supplier may have been retired since.
  const parties = candidates.map(({ name, taxNumber, iban }) => ({ name, taxNumber, iban }));
  if (findSupplier(read, parties, company)?.name === ours.name) return undefined;
  if (read.sellerTaxNumber && ours.taxNumber && hasNameOf(read, ours, company))
    return msg('finding.otherTaxNumber', {
      stated: brief(read.sellerTaxNumber),
      name: ours.name,
      known: ours.taxNumber,
    });
  const seller = supplier?.name ?? read.sellerName ?? read.sellerTaxNumber;
  if (!seller) return undefined;
  return msg('finding.otherSupplier', { seller: brief(seller), number: order.purchase.number, name: ours.name });
};

const otherCurrency: Check = (context) => {
  const { read, order } = context;
  const currency = recordingCurrency(context);
  if (!order || !read.currency || read.currency === currency) return undefined;
  return msg('finding.otherCurrency', { stated: brief(read.currency), number: order.purchase.number, currency });
};

const alreadyPaid: Check = (_, values) =>
  values.alreadyPaid && values.invoiceAmount ? msg('finding.alreadyPaid') : undefined;

const otherSums: Check = (context) => {
  const extra = amountsOf(context)?.otherSums;
  return extra?.minor ? msg('finding.otherSums', { extra }) : undefined;
};

/** A field's error is written to stand under that field, so a finding has to name it. */
const NAMED_FIELDS = ['invoiceNumber', 'issuedOn', 'dueDate'] as const;

/** Whatever else the rules for a typed invoice would refuse. */
const cannotRecord: Check = (context, values) => {
  const amounts = amountsOf(context);
  if (amounts?.amount.minor === 0)
    return amounts.deducted.minor > 0
      ? msg('finding.coveredByAdvances', { deducted: amounts.deducted })
      : msg('finding.zeroTotal');
  if (!context.order || !values.invoiceNumber || !values.invoiceAmount) return undefined;

  const { data: input, error } = InvoiceInput.safeParse({
    ...values,
    dueDate: values.dueDate ?? context.company.today,
  });
  const result = input && recordInvoice(context.order, { ...input, similar: [] });
  if (result?.ok) return undefined;
  const [issue] = error?.issues ?? [];
  const field = NAMED_FIELDS.find((name) => name === (result?.path ?? issue?.path[0])) ?? 'other';
  return msg(`finding.refused.${field}`, {
    reason: result?.message ?? (issue ? issueMessage(issue) : msg('field.notValid')),
  });
};

const incomplete: Check = (context) => {
  const { read, source, embeddedProblem } = context;
  if (embeddedProblem) return msg('finding.embeddedProblem', { problem: embeddedProblem });
  if (source === 'scan') return msg('finding.scan');
  const hasTotal = amountsOf({ ...context, order: undefined, read: { ...read, currency: null } });
  const parts = [read.invoiceNumber ? [] : 'number', read.issuedOn ? [] : 'date', hasTotal ? [] : 'total'].flat();
  const missing = parts.join('_') as keyof SharedCatalogue['finding']['incomplete'] | '';
  return missing ? msg(`finding.incomplete.${missing}`) : undefined;
};

function orderFindings(context: InvoiceContext, { invoiceAmount }: InvoiceValues): Finding[] {
  const { read, order } = context;
  if (!order || !invoiceAmount || Number(invoiceAmount) < 0) return [];
  const ofTotal = totalFindings(context, order, invoiceAmount);
  const ofLines = read.typeCode === ADVANCE_INVOICE ? [] : lineFindings(linesForOrder(context), order.purchase);
  // Before the first delivery, one sentence says it all.
  const repeatsTotal = ({ code }: Finding) =>
    code === 'not_received' && order.purchase.deliveries.length === 0 && ofTotal.some((each) => each.code === code);
  return [...ofLines.filter((finding) => !repeatsTotal(finding)), ...ofTotal];
}

/** What recording an incoming invoice would enter, and all that a person should know first. Findings block nothing. */
export function checkIncomingInvoice(context: InvoiceContext): { values: InvoiceValues; findings: Finding[] } {
  const values = invoiceValuesOf(context);
  const run = (checks: Partial<Record<FindingCode, Check>>) =>
    Object.entries(checks).flatMap(([code, check]) => {
      const message = check(context, values);
      return message ? { code: code as FindingCode, message } : [];
    });
  const asDuplicate = run({ duplicate });
  const findings = [
    ...run({ other_bank_account: otherBankAccount }),
    ...asDuplicate,
    ...run({ incomplete, other_buyer: otherBuyer, no_order: noOrder, several_orders: severalOrders }),
    ...run({ other_supplier: otherSupplier, other_currency: otherCurrency }),
    ...run({ voided: voidedBefore, replaces_invoice: correction }),
    // A duplicate would exceed the order only because it is counted twice.
    ...(asDuplicate.length > 0 && context.similar.length > 0 ? [] : orderFindings(context, values)),
    ...[advanceAssumed, advanceNotRecorded, advanceCounted].flatMap((advance) => run({ advance })),
    ...run({ already_paid: alreadyPaid, other_sums: otherSums, no_tax_code: noTaxCode, cannot_record: cannotRecord }),
  ];
  return { values, findings };
}

/** Whether it may be recorded together with others, with nobody looking at it. */
export const isReadyToRecord = ({ source, findings }: { source: string; findings: readonly unknown[] }) =>
  source === 'e_invoice' && findings.length === 0;
