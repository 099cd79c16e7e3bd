import * as core from '@countersign/core';
import type { Message } from '@countersign/messages';
import { msg, type Translator } from '../../platform/messages';
import type { Column } from '../documents/send-table';
import type { BookedInvoice, BookedPayment } from './accounting-export';

type Columns<Row> = Column<Row>[];
type ItemOf<Report extends { items: unknown[] }> = Report['items'][number];
type Value<Row> = Column<Row>['value'];

const text = <Row>(header: Message, value: Value<Row>, width?: number): Column<Row> => ({ header, value, width });
const number = <Row>(header: Message, value: Value<Row>): Column<Row> => ({ header, value, type: 'number' });
const date = <Row>(header: Message, value: Value<Row>): Column<Row> => ({ header, value, type: 'date' });

const GROUP_HEADERS: Record<core.SpendGrouping, Message> = {
  month: msg('reportExport.column.month'),
  costCentre: msg('reportExport.column.costCentre'),
  department: msg('reportExport.column.department'),
  supplier: msg('reportExport.column.supplier'),
  category: msg('reportExport.column.category'),
};

const whichRequest: Columns<core.ReportedRequest> = [
  text(msg('reportExport.column.number'), (row) => row.number, 16),
  text(msg('reportExport.column.title'), (row) => row.title, 40),
  text(msg('reportExport.column.requester'), (row) => row.requester.name),
  text(msg('reportExport.column.department'), (row) => row.department),
  text(msg('reportExport.column.costCentre'), (row) => row.costCentre, 14),
  text(msg('reportExport.column.supplier'), (row) => row.supplier?.name),
  text(msg('reportExport.column.stage'), (row) => row.stage, 16),
  text(msg('reportExport.column.status'), (row) => row.status, 12),
  number(msg('reportExport.column.total'), (row) => row.total.amount),
  text(msg('reportExport.column.currency'), (row) => row.total.currency, 10),
];

/** It comes last, and only in a company that has categories. */
export const withCategory = <Row extends core.ReportedRequest>(
  columns: Columns<Row>,
  { categories }: core.CompanyData,
): Columns<Row> =>
  categories.size > 0 ? [...columns, text(msg('reportExport.column.category'), (row) => row.category?.name)] : columns;

export const requests = (currency: string): Columns<core.ReportedRequest> => [
  ...whichRequest,
  date(msg('reportExport.column.submitted'), (row) => row.submittedOn),
  date(msg('reportExport.column.neededBy'), (row) => row.neededBy),
  date(msg('reportExport.column.approved'), (row) => row.approvedOn),
  date(msg('reportExport.column.deliveryDue'), (row) => row.dueOn),
  date(msg('reportExport.column.delivered'), (row) => row.deliveredOn),
  number(msg('reportExport.column.daysLate'), (row) => row.dueOn && row.daysLate),
  number(msg('reportExport.inCurrency.estimate', { currency }), (row) => row.estimate),
  number(msg('reportExport.inCurrency.approved', { currency }), (row) => row.approved),
  number(msg('reportExport.inCurrency.saving', { currency }), (row) => row.saving),
  number(msg('reportExport.inCurrency.spent', { currency }), (row) => row.spent),
  number(msg('reportExport.inCurrency.committed', { currency }), (row) => row.committed),
  date(msg('reportExport.column.firstMissedDate'), (row) => row.missedDates[0]?.dueOn),
  text(msg('reportExport.column.orderState'), (row) => row.orderState, 14),
  date(msg('reportExport.column.orderEnded'), (row) => row.orderEndedOn),
  text(msg('reportExport.column.budgetYear'), (row) => row.budgetYear, 12),
];

export const waiting: Columns<core.WaitingRequest> = [
  ...whichRequest,
  text(
    msg('reportExport.column.whoHasIt'),
    ({ waitingFor }, t) => waitingFor.stuck ?? waitingFor.people.map((actor) => t(core.actorLabel(actor))).join(', '),
    40,
  ),
  number(msg('reportExport.column.daysWaiting'), (row) => row.daysWaiting),
];

export const balances = (currency: string): Columns<core.OpenBalance> => [
  ...whichRequest,
  number(msg('reportExport.column.balance'), (row) => row.balance.amount),
  number(msg('reportExport.inCurrency.balance', { currency }), (row) => row.converted),
];

export const budgets = (currency: string): Columns<ItemOf<core.BudgetReport>> => [
  text(msg('reportExport.column.code'), (row) => row.code, 14),
  text(msg('reportExport.column.costCentre'), (row) => row.name),
  number(msg('reportExport.inCurrency.budget', { currency }), (row) => row.amount),
  number(msg('reportExport.inCurrency.spent', { currency }), (row) => row.spent),
  number(msg('reportExport.inCurrency.committed', { currency }), (row) => row.committed),
  number(msg('reportExport.inCurrency.left', { currency }), (row) => row.left),
  number(msg('reportExport.inCurrency.pending', { currency }), (row) => row.pending),
  text(msg('reportExport.column.withNoExchangeRate'), ({ unrated }, t) =>
    unrated.map((use) => t('reportExport.unratedUse', use)).join('; '),
  ),
  number(msg('reportExport.inCurrency.unusedWhenDeactivated', { currency }), (row) => row.withdrawn),
];

/** A last row for each amount that the sums leave out, with nothing in the columns that get added up. */
export const withUnrated = <Item>(t: Translator, { items, unrated }: { items: Item[]; unrated: core.Amount[] }) => [
  ...items,
  ...unrated.map(({ amount, currency }) => ({ name: t('reportExport.notCounted', { amount, currency }) })),
];

export const spend = (currency: string, by: core.SpendGrouping): Columns<Partial<ItemOf<core.SpendReport>>> => [
  text(GROUP_HEADERS[by], (row) => row.name, 32),
  number(msg('reportExport.column.requests'), (row) => row.requests),
  number(msg('reportExport.inCurrency.spent', { currency }), (row) => row.spent),
  number(msg('reportExport.inCurrency.committed', { currency }), (row) => row.committed),
  number(msg('reportExport.inCurrency.total', { currency }), (row) => row.total),
];

export const savings = (currency: string, by: core.SpendGrouping): Columns<Partial<ItemOf<core.SavingsReport>>> => [
  text(GROUP_HEADERS[by], (row) => row.name, 32),
  number(msg('reportExport.column.requests'), (row) => row.requests),
  number(msg('reportExport.inCurrency.estimate', { currency }), (row) => row.estimate),
  number(msg('reportExport.inCurrency.approved', { currency }), (row) => row.approved),
  number(msg('reportExport.inCurrency.saving', { currency }), (row) => row.saving),
];

export const stageTimes: Columns<ItemOf<core.StageTimesReport>> = [
  text(msg('reportExport.column.stage'), (row) => row.stage),
  number(msg('reportExport.column.timesPassed'), (row) => row.count),
  number(msg('reportExport.column.medianDays'), (row) => row.days),
];

export const openInvoices: Columns<core.OpenInvoice> = [
  text(msg('reportExport.column.supplier'), (row) => row.supplier.name),
  text(msg('reportExport.column.invoice'), (row) => row.number),
  date(msg('reportExport.column.due'), (row) => row.dueDate),
  number(msg('reportExport.column.amount'), (row) => row.amount.amount),
  number(msg('reportExport.column.outstanding'), (row) => row.outstanding.amount),
  text(msg('reportExport.column.currency'), (row) => row.amount.currency, 10),
  text(msg('reportExport.column.held'), (row, t) => t(row.held ? 'sheetCell.yes' : 'sheetCell.no'), 8),
  text(msg('reportExport.column.request'), (row) => row.request.number, 16),
  text(msg('reportExport.column.title'), (row) => row.request.title, 40),
  date(msg('reportExport.column.invoiceDate'), (row) => row.issuedOn),
  text(msg('reportExport.column.holdReason'), (row) => (row.dispute ?? row.supplierDispute)?.reason, 40),
  text(msg('reportExport.column.directDebit'), (row, t) => t(row.directDebit ? 'sheetCell.yes' : 'sheetCell.no'), 12),
  number(msg('reportExport.column.discount'), (row) => row.discount?.amount.amount),
  date(msg('reportExport.column.discountUntil'), (row) => row.discount?.until),
  text(msg('timelineTitle.sent_to_bank'), (row, t) => t(row.bankFileId ? 'sheetCell.yes' : 'sheetCell.no'), 12),
];

const whichPurchase = (currency: string): Columns<BookedInvoice | BookedPayment> => [
  text(msg('reportExport.column.currency'), (row) => row.currency, 10),
  number(msg('reportExport.inCurrency.rateAtApproval', { currency }), (row) => row.rate),
  text(msg('reportExport.column.supplier'), (row) => row.supplier),
  text(msg('reportExport.column.taxNumber'), (row) => row.taxNumber),
  text(msg('reportExport.column.costCentre'), (row) => row.costCentre, 14),
  text(msg('reportExport.column.department'), (row) => row.department),
  text(msg('reportExport.column.request'), (row) => row.request, 16),
  text(msg('reportExport.column.title'), (row) => row.title, 40),
];

/** Last, so that scripts which count columns keep working. */
const category = text<BookedInvoice | BookedPayment>(msg('reportExport.column.category'), (row) => row.category);

/** These come last, and only once the company has closed a month. */
export const withClosing = <Row extends BookedInvoice | BookedPayment>(
  columns: Columns<Row>,
  { closedThrough }: { closedThrough: core.Day | null },
): Columns<Row> =>
  closedThrough
    ? [
        ...columns,
        date(msg('reportExport.column.countsOn'), (row) => row.countsOn),
        text(msg('reportExport.column.reversal'), (row, t) => t(row.reversal ? 'sheetCell.yes' : 'sheetCell.no'), 10),
      ]
    : columns;

export const invoices = (currency: string): Columns<BookedInvoice> => [
  text(msg('reportExport.column.invoice'), (row) => row.number),
  date(msg('reportExport.column.recorded'), (row) => row.recordedOn),
  date(msg('reportExport.column.due'), (row) => row.dueDate),
  number(msg('reportExport.column.net'), (row) => row.net),
  number(msg('reportExport.column.recoverableTax'), (row) => row.tax),
  number(msg('reportExport.column.amount'), (row) => row.amount),
  ...whichPurchase(currency),
  date(msg('reportExport.column.invoiceDate'), (row) => row.issuedOn),
  text(msg('reportExport.column.kind'), (row, t) => t(`reportExport.document.${row.kind}`), 14),
  category,
];

export const payments = (currency: string): Columns<BookedPayment> => [
  date(msg('reportExport.column.paid'), (row) => row.paidOn),
  text(msg('reportExport.column.reference'), (row) => row.reference),
  number(msg('reportExport.column.amount'), (row) => row.amount),
  ...whichPurchase(currency),
  category,
];
