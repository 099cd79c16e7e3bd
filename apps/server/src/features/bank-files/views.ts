import {
  groupBy,
  toDecimal,
  totalsPerCurrency,
  toTimestamp,
  type BankFile,
  type BankFileSummary,
  type BankTransfer,
  type Page,
  type PageQuery,
} from '@countersign/core';
import type { Message } from '@countersign/messages';
import * as z from 'zod';
import { confirmedAccounts } from '../../company/bank-accounts';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/http/paging';
import { found } from '../../platform/http/refused';
import { translatorFor, type Reader } from '../../platform/messages';
import { refundsDue } from './look-up';

type BankFileRow = Omit<Row<'bankFiles'>, 'xml' | 'refused'>;

/** A request that was left out of a file. Its reason is worded for whoever reads it. */
export type LeftOutRequest = Omit<BankFile['refused'][number], 'detail'> & { message: Message };

export const wordedFor = (reader: Reader, refused: readonly LeftOutRequest[]): BankFile['refused'] =>
  refused.map(({ message, ...request }) => ({ ...request, detail: translatorFor(reader)(message) }));

export const selectBankFiles = ({ query }: Database) =>
  query
    .selectFrom('bankFiles')
    .select(['id', 'messageId', 'status', 'iban', 'executeOn', 'madeOn', 'madeBy'])
    .select(['downloadedAt', 'closedAt', 'closedBy', 'comment']);

function toSummary(
  { downloadedAt, closedAt, ...file }: BankFileRow,
  transfers: readonly Pick<Row<'bankTransfers'>, 'amount' | 'currency' | 'byHand'>[],
): BankFileSummary {
  const byHandCount = transfers.filter(({ byHand }) => byHand).length;
  return {
    ...file,
    downloadedAt: downloadedAt === null ? null : toTimestamp(downloadedAt),
    closedAt: closedAt === null ? null : toTimestamp(closedAt),
    sepaCount: transfers.length - byHandCount,
    byHandCount,
    totals: totalsPerCurrency(transfers.map(({ amount, currency }) => ({ minor: amount, currency }))),
  };
}

export async function summariseBankFiles(db: Database, files: readonly BankFileRow[]): Promise<BankFileSummary[]> {
  if (files.length === 0) return [];
  const ids = files.map(({ id }) => id);
  const transfers = await db.query
    .selectFrom('bankTransfers')
    .select(['fileId', 'amount', 'currency', 'byHand'])
    .where('fileId', 'in', ids)
    .execute();
  const byFile = groupBy(transfers, ({ fileId }) => fileId);
  return files.map((file) => toSummary(file, byFile.get(file.id) ?? []));
}

/** The newest come first. */
export async function listBankFiles(db: Database, page: PageQuery): Promise<Page<BankFileSummary>> {
  const before = readCursor(page, z.uuid());
  const newest = selectBankFiles(db)
    .orderBy('id', 'desc')
    .limit(page.limit + 1);
  const files = await summariseBankFiles(db, await (before ? newest.where('id', '<', before) : newest).execute());
  return toPage(
    files,
    page,
    ({ id }) => id,
    (file) => file,
  );
}

async function readItems({ query }: Database, fileId: string) {
  const items = await query
    .selectFrom('transferItems as items')
    .crossJoin('invoices')
    .crossJoin('requests')
    .whereRef('invoices.requestSeq', '=', 'items.requestSeq')
    .whereRef('invoices.id', '=', 'items.invoiceId')
    .whereRef('requests.seq', '=', 'items.requestSeq')
    .select(['endToEndId', 'invoiceId', 'items.amount', 'discount', 'invoices.number', 'heldOn'])
    .select(['requests.id as requestId', 'requests.number as requestNumber'])
    .where('fileId', '=', fileId)
    .orderBy('items.requestSeq')
    .orderBy('items.position')
    .execute();
  return groupBy(items, ({ endToEndId }) => endToEndId);
}

export async function readBankFile(db: Database, reader: Reader, id: string): Promise<BankFile> {
  const { refused, ...file } = found(
    await selectBankFiles(db).select('refused').where('id', '=', id).executeTakeFirst(),
  );
  const rows = await db.query
    .selectFrom('bankTransfers')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .selectAll('bankTransfers')
    .select(['name', 'heldOn'])
    .where('fileId', '=', id)
    .orderBy('position')
    .execute();
  const itemsOf = await readItems(db, id);
  const awaited = rows.filter(({ status }) => status === 'sent').map(({ supplierId }) => supplierId);
  const accounts = await confirmedAccounts(db, awaited);
  const refundsOf = await refundsDue(db, awaited);

  const transfers = rows.map(({ supplierId, name, heldOn, ...row }): BankTransfer => {
    const decimal = (minor: number) => toDecimal({ minor, currency: row.currency });
    const items = itemsOf.get(row.endToEndId) ?? [];
    const isAtBank = row.status === 'sent';
    return {
      ...row,
      supplier: { id: supplierId, name },
      amount: decimal(row.amount),
      newAccount: row.newAccount === 1,
      accountChanged: isAtBank && accounts.get(supplierId)?.iban !== row.iban,
      onHold: isAtBank && (heldOn !== null || items.some((item) => item.heldOn !== null)),
      refundsDue: isAtBank ? refundsOf(supplierId) : [],
      invoices: items.map((item) => ({
        id: item.invoiceId,
        number: item.number,
        request: { id: item.requestId, number: item.requestNumber },
        amount: decimal(item.amount),
        discount: decimal(item.discount),
      })),
    };
  });
  return {
    ...toSummary(file, rows),
    iban: file.iban,
    transfers,
    refused: wordedFor(reader, JSON.parse(refused) as LeftOutRequest[]),
  };
}
