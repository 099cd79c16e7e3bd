import {
  accountsToPay,
  bareName,
  findSupplier,
  isApproved,
  isSameNumber,
  nearestOrders,
  selectedOffer,
  sellerClues,
  type InvoiceContext,
  type Money,
  type OrderSummary,
  type ReadInvoice,
} from '@countersign/core';
import { sql, type Kysely } from 'kysely';
import { toSupplierAccount } from '../../company/bank-accounts';
import type { Caller } from '../../company/caller';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tables } from '../../platform/database/tables';
import type { LoadedRequest } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';
import { lastCodingOfSupplier } from '../coding/last-coding';
import { invoicesLike, supplierAndTwins } from '../invoices/find-similar-invoices';
import { entriesOf, namedOrders, selectInvoices, toStoredInvoice, type StoredInvoice } from './stored-invoices';

// Each query here reads a few rows from an index, so matching does not slow down as the company grows.

type Company = Caller['company'];

const MAX_ROWS = 25;
const LAST_CHARACTER = '\u{10FFFF}';
const SUPPLIER = ['id', 'name', 'taxNumber', 'active'] as const;

const suppliersByTaxKey = prepared((query, keys: Given<string[]>) =>
  query.selectFrom('suppliers').select(SUPPLIER).where('taxKey', 'in', keys),
);

const suppliersBetween = prepared((query, from: Given<string>, to: Given<string>) =>
  query
    .selectFrom('suppliers')
    .select(SUPPLIER)
    .where('sortKey', '>=', from)
    .where('sortKey', '<', to)
    .orderBy('sortKey')
    .limit(sql.lit(MAX_ROWS)),
);

const suppliersByIban = prepared((query, ibans: Given<string[]>) =>
  query
    .selectFrom('supplierAccounts')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['suppliers.id', 'name', 'taxNumber', 'active', 'iban'])
    .where('iban', 'in', ibans)
    .where('status', '=', sql.lit('confirmed'))
    .limit(sql.lit(MAX_ROWS)),
);

const accountsOfSupplier = prepared((query, id: Given<string>) =>
  query.selectFrom('supplierAccounts').selectAll().where('supplierId', '=', id),
);

const accountsOf = async (db: Database, supplierId: string | undefined) =>
  supplierId ? (await accountsOfSupplier(db, supplierId)).map(toSupplierAccount) : [];

async function lookUpSupplier(db: Database, read: ReadInvoice, company: Company) {
  const { taxKeys, names } = sellerClues(read, company);
  const rows = taxKeys.length > 0 ? await suppliersByTaxKey(db, taxKeys) : [];
  for (const start of names.map(bareName).filter(Boolean))
    rows.push(...(await suppliersBetween(db, start, start + LAST_CHARACTER)));
  const ibans = accountsToPay(read, company).map(({ number }) => number);
  if (ibans.length > 0) rows.push(...(await suppliersByIban(db, ibans)));
  const candidates = new Map(rows.map((row) => [row.id, { ...row, active: row.active === 1 }]));
  return findSupplier(read, [...candidates.values()], company);
}

const requestByNumber = prepared((query, number: Given<string>) =>
  query.selectFrom('requests').selectAll().where('number', '=', number),
);

/** Everyone who sees incoming invoices sees approved requests. Any other is treated as if it did not exist. */
async function approvedRequests(db: Database, numbers: Iterable<string>) {
  const rows = [];
  for (const number of numbers) rows.push(...(await requestByNumber(db, number)));
  return rows.filter(isApproved);
}

export const requestState = prepared((query, id: Given<string>) =>
  query.selectFrom('requests').select(['id', 'number', 'stage', 'status']).where('id', '=', id),
);

const earlierWithDigits = prepared((query, digitsKey: Given<string>, id: Given<string>) =>
  selectInvoices(query)
    .where('digitsKey', '=', digitsKey)
    .where('status', '<>', 'dismissed')
    .where((eb) => eb('id', '<', id).or('status', '<>', 'open'))
    .orderBy('id', 'desc')
    .limit(sql.lit(MAX_ROWS)),
);

const earlierForOrder = prepared((query, orderNumber: Given<string>, id: Given<string>) =>
  selectInvoices(query)
    .where('status', '=', sql.lit('open'))
    .where('orderNumber', '=', orderNumber)
    .where('id', '<', id)
    .orderBy('id')
    .limit(sql.lit(MAX_ROWS)),
);

async function relatedInvoices(
  db: Database,
  { id, digitsKey }: StoredInvoice,
  orderNumber: string | undefined,
  unsaved: readonly StoredInvoice[] = [],
) {
  const sameBatch = unsaved.filter((other) => other.id < id);
  return {
    earlierWithDigits:
      digitsKey === null
        ? []
        : [
            ...(await earlierWithDigits(db, digitsKey, id)).map(toStoredInvoice),
            ...sameBatch.filter((other) => other.digitsKey === digitsKey).slice(-MAX_ROWS),
          ],
    earlierForOrder:
      orderNumber === undefined
        ? []
        : [
            ...(await earlierForOrder(db, orderNumber, id)).map(toStoredInvoice),
            ...sameBatch.filter((other) => other.orderNumber === orderNumber).slice(0, MAX_ROWS),
          ],
  };
}

async function recordedLike(db: Database, invoiceNumber: string | null, supplierId: string | undefined) {
  if (!invoiceNumber || !supplierId) return [];
  const supplierIds = (await supplierAndTwins(db, supplierId)).map(({ id }) => id);
  return invoicesLike(db, supplierIds, invoiceNumber);
}

export interface Known {
  /** The approved request to check it against, in place of its own match. */
  request?: LoadedRequest;
  /** The invoices of a dry run, which the database does not have. */
  unsaved?: readonly StoredInvoice[];
}

/** Finds an invoice's supplier, its order and all else that its checks need, as they are now. */
export async function lookUpContext(db: Database, company: Company, invoice: StoredInvoice, known: Known = {}) {
  const { read, orderNumber, startedRequestId } = invoice;
  const orderNumbers = namedOrders(invoice);
  // The entries of one that is recorded in full are no shares of a further entry, but its duplicates.
  const shares = invoice.status === 'recorded' ? [] : await entriesOf(db, invoice.id);

  // An order that a person chose takes the place of a single one that the invoice names.
  const first = known.request?.purchase.number ?? orderNumber;
  const wanted = new Set([first ?? [], orderNumbers.length > 1 ? orderNumbers : []].flat());
  for (const { requestNumber } of shares) wanted.delete(requestNumber);
  const rows = await approvedRequests(db, wanted);
  const request = known.request ?? (rows[0] && (await loadPurchase(db, rows[0], company)));
  const supplier = await lookUpSupplier(db, read, company);
  const orderedFromId = request && selectedOffer(request.purchase).supplierId;
  const supplierAccounts = await accountsOf(db, orderedFromId ?? supplier?.id);
  const iban = supplierAccounts.find(({ status }) => status === 'confirmed')?.iban;
  const order = request && {
    ...request,
    // The checks only try out what recording would do, and that is the same whoever does it.
    actor: request.data.requester,
    supplier: { ...only(await loadSuppliers(db, [selectedOffer(request.purchase).supplierId])), iban },
  };

  return {
    ...invoice,
    company,
    orderNumbers,
    supplier,
    order,
    supplierAccounts,
    lastCoding: order && (await lastCodingOfSupplier(db, order)),
    furtherOrders: rows.map(({ number }) => number).filter((number) => number !== order?.purchase.number),
    unknownOrders: [...wanted].filter(
      (number) => orderNumbers.includes(number) && rows.every((row) => row.number !== number),
    ),
    started: startedRequestId ? only(await requestState(db, startedRequestId)) : undefined,
    shares,
    similar: await recordedLike(db, read.invoiceNumber, (supplier ?? order?.supplier)?.id),
    ...(await relatedInvoices(db, invoice, order?.purchase.number, known.unsaved)),
  } satisfies InvoiceContext;
}

const selectOrders = (query: Kysely<Tables>) =>
  query
    .selectFrom('requests')
    .select(['id', 'number', 'title', 'total', 'totalCurrency as currency'])
    .select(
      sql<number>`(select cast(coalesce(sum(amount), 0) as bigint) from invoices
        where "requestSeq" = seq and "voidedAt" is null and "paymentId" is null)`.as('invoiced'),
    );

const ordersBeside = prepared(
  (query, supplierId: Given<string>, { minor, currency }: Given<Money>, above: Given<boolean>) =>
    selectOrders(query)
      .where('status', '=', sql.lit('approved'))
      .where('selectedSupplierId', '=', supplierId)
      .where('totalCurrency', '=', currency)
      .where('total', above ? '>=' : '<', minor)
      .orderBy('total', above ? 'asc' : 'desc')
      .limit(sql.lit(MAX_ROWS)),
);

/** A credit note or a final invoice often names only the earlier invoice, whose order may be closed by now. */
async function ordersOfEarlierInvoice(db: Database, { earlierInvoices: [earlier] }: ReadInvoice, supplierId: string) {
  if (!earlier) return [];
  const numbers = (await recordedLike(db, earlier.invoiceNumber, supplierId))
    .filter(({ number }) => isSameNumber(number, earlier.invoiceNumber))
    .map(({ requestNumber }) => requestNumber);
  return numbers.length > 0 ? selectOrders(db.query).where('number', 'in', numbers).execute() : [];
}

export async function suggestOrders(
  db: Database,
  read: ReadInvoice,
  supplierId: string,
  amount: Money,
): Promise<OrderSummary[]> {
  const named = await ordersOfEarlierInvoice(db, read, supplierId);
  if (named.length > 0) return nearestOrders(named, amount.minor);
  const size = { ...amount, minor: Math.abs(amount.minor) };
  const orders = [
    ...(await ordersBeside(db, supplierId, size, true)),
    ...(await ordersBeside(db, supplierId, size, false)),
  ];
  const open = orders.filter(({ total, invoiced }) => (amount.minor < 0 ? invoiced > 0 : invoiced < total));
  return nearestOrders(open, amount.minor);
}
