import * as core from '@countersign/core';
import { t } from '../../platform/messages';
import type { Column } from '../spreadsheets/send-table';
import type { BookedInvoice, BookedPayment } from './accounting-export';

type Columns<Row> = Column<Row>[];
type ItemOf<Report extends { items: unknown[] }> = Report['items'][number];
type Value<Row> = Column<Row>['value'];

const text = <Row>(header: string, value: Value<Row>, width?: number): Column<Row> => ({ header, value, width });
const number = <Row>(header: string, value: Value<Row>): Column<Row> => ({ header, value, type: 'number' });
const date = <Row>(header: string, value: Value<Row>): Column<Row> => ({ header, value, type: 'date' });

const GROUP_HEADERS: Record<core.SpendGrouping, string> = {
  month: 'Month',
  costCentre: 'Cost centre',
  department: 'Department',
  supplier: 'Supplier',
};

const whichRequest: Columns<core.ReportedRequest> = [
  text('Number', (row) => row.number, 16),
  text('Title', (row) => row.title, 40),
  text('Requester', (row) => row.requester.name),
  text('Department', (row) => row.department),
  text('Cost centre', (row) => row.costCentre, 14),
  text('Supplier', (row) => row.supplier?.name),
  text('Stage', (row) => row.stage, 16),
  text('Status', (row) => row.status, 12),
  number('Total', (row) => row.total.amount),
  text('Currency', (row) => row.total.currency, 10),
];

export const requests = (currency: string): Columns<core.ReportedRequest> => [
  ...whichRequest,
  date('Submitted', (row) => row.submittedOn),
  date('Needed by', (row) => row.neededBy),
  date('Approved', (row) => row.approvedOn),
  date('Delivery due', (row) => row.dueOn),
  date('Delivered', (row) => row.deliveredOn),
  number('Days late', (row) => row.dueOn && row.daysLate),
  number(`Estimate (${currency})`, (row) => row.estimate),
  number(`Approved (${currency})`, (row) => row.approved),
  number(`Saving (${currency})`, (row) => row.saving),
  number(`Spent (${currency})`, (row) => row.spent),
  number(`Committed (${currency})`, (row) => row.committed),
  date('First missed date', (row) => row.missedDates[0]?.dueOn),
];

export const waiting: Columns<core.WaitingRequest> = [
  ...whichRequest,
  text(
    'Who has it',
    ({ waitingFor }) => waitingFor.stuck ?? waitingFor.people.map((actor) => t(core.actorLabel(actor))).join(', '),
    40,
  ),
  number('Days waiting', (row) => row.daysWaiting),
];

export const balances = (currency: string): Columns<core.OpenBalance> => [
  ...whichRequest,
  number('Balance', (row) => row.balance.amount),
  number(`Balance (${currency})`, (row) => row.converted),
];

export const budgets = (currency: string): Columns<ItemOf<core.BudgetReport>> => [
  text('Code', (row) => row.code, 14),
  text('Cost centre', (row) => row.name),
  number(`Budget (${currency})`, (row) => row.amount),
  number(`Spent (${currency})`, (row) => row.spent),
  number(`Committed (${currency})`, (row) => row.committed),
  number(`Left (${currency})`, (row) => row.left),
  number(`Pending (${currency})`, (row) => row.pending),
  text('With no exchange rate', ({ unrated }) =>
    unrated
      .map((use) => `${use.currency}: ${use.spent} spent, ${use.committed} committed, ${use.pending} pending`)
      .join('; '),
  ),
  number(`Unused when deactivated (${currency})`, (row) => row.withdrawn),
];

/** A last row for each amount that the sums leave out, with nothing in the columns that get added up. */
export const withUnrated = <Item>({ items, unrated }: { items: Item[]; unrated: core.Amount[] }) => [
  ...items,
  ...unrated.map(({ amount, currency }) => ({ name: `Not counted, no exchange rate: ${amount} ${currency}` })),
];

export const spend = (currency: string, by: core.SpendGrouping): Columns<Partial<ItemOf<core.SpendReport>>> => [
  text(GROUP_HEADERS[by], (row) => row.name, 32),
  number('Requests', (row) => row.requests),
  number(`Spent (${currency})`, (row) => row.spent),
  number(`Committed (${currency})`, (row) => row.committed),
  number(`Total (${currency})`, (row) => row.total),
];

export const savings = (currency: string, by: core.SpendGrouping): Columns<Partial<ItemOf<core.SavingsReport>>> => [
  text(GROUP_HEADERS[by], (row) => row.name, 32),
  number('Requests', (row) => row.requests),
  number(`Estimate (${currency})`, (row) => row.estimate),
  number(`Approved (${currency})`, (row) => row.approved),
  number(`Saving (${currency})`, (row) => row.saving),
];

export const stageTimes: Columns<ItemOf<core.StageTimesReport>> = [
  text('Stage', (row) => row.stage),
  number('Times passed', (row) => row.count),
  number('Median days', (row) => row.days),
];

export const openInvoices: Columns<core.OpenInvoice> = [
  text('Supplier', (row) => row.supplier.name),
  text('Invoice', (row) => row.number),
  date('Due', (row) => row.dueDate),
  number('Amount', (row) => row.amount.amount),
  number('Outstanding', (row) => row.outstanding.amount),
  text('Currency', (row) => row.amount.currency, 10),
  text('Held', (row) => (row.held ? 'Yes' : 'No'), 8),
  text('Request', (row) => row.request.number, 16),
  text('Title', (row) => row.request.title, 40),
  date('Invoice date', (row) => row.issuedOn),
];

const whichPurchase = (currency: string): Columns<BookedInvoice | BookedPayment> => [
  text('Currency', (row) => row.currency, 10),
  number(`Rate at approval (per ${currency})`, (row) => row.rate),
  text('Supplier', (row) => row.supplier),
  text('Tax number', (row) => row.taxNumber),
  text('Cost centre', (row) => row.costCentre, 14),
  text('Department', (row) => row.department),
  text('Request', (row) => row.request, 16),
  text('Title', (row) => row.title, 40),
];

export const invoices = (currency: string): Columns<BookedInvoice> => [
  text('Invoice', (row) => row.number),
  date('Recorded', (row) => row.recordedOn),
  date('Due', (row) => row.dueDate),
  number('Net', (row) => row.net),
  number('Recoverable tax', (row) => row.tax),
  number('Amount', (row) => row.amount),
  ...whichPurchase(currency),
  date('Invoice date', (row) => row.issuedOn),
];

export const payments = (currency: string): Columns<BookedPayment> => [
  date('Paid', (row) => row.paidOn),
  text('Reference', (row) => row.reference),
  number('Amount', (row) => row.amount),
  ...whichPurchase(currency),
];
