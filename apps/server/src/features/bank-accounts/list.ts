import {
  BANK_ACCOUNT_ROLES,
  CURRENT_ACCOUNT_STATUSES,
  field,
  mayRead,
  normalIban,
  type BankAccountQuery,
  type CountedPage,
  type SupplierAccountView,
} from '@countersign/core';
import { sql } from 'kysely';
import * as z from 'zod';
import { toSupplierAccount } from '../../company/bank-accounts';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { containsWords } from '../../platform/database/dialects/dialect';
import { readCursor, sortText, toPage } from '../../platform/http/paging';
import { accountViews } from './views';
import { groupsToConfirm, waitsInOneOf } from './waiting';

const Position = z.tuple([sortText, field.id()]);

/** The accounts that wait or are confirmed, by their supplier's name. */
async function accountPage(db: Database, caller: Caller, query: BankAccountQuery) {
  const { q, status, mine, limit } = query;
  let matching = db.query
    .selectFrom('supplierAccounts')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .where('status', 'in', status ? [status] : CURRENT_ACCOUNT_STATUSES);
  if (mine || !mayRead(caller.person, BANK_ACCOUNT_ROLES))
    matching = matching.where(waitsInOneOf(await groupsToConfirm(db, caller)));
  if (q) {
    const digits = /^[A-Z\d]+$/.exec(normalIban(q))?.[0];
    matching = matching.where((eb) =>
      eb.or([containsWords('search', q), ...(digits ? [eb('iban', 'like', `%${digits}%`)] : [])]),
    );
  }

  const after = readCursor(query, Position);
  const rest = after ? matching.where(sql<boolean>`("sortKey", "supplierId") > (${after[0]}, ${after[1]})`) : matching;
  const rows = await rest
    .selectAll('supplierAccounts')
    .select(['name', 'taxNumber', 'sortKey'])
    .orderBy('sortKey')
    .orderBy('supplierId')
    .limit(limit + 1)
    .execute();
  const page = toPage(
    rows,
    query,
    ({ sortKey, supplierId }) => [sortKey, supplierId],
    (row) => row,
  );
  const counting = matching.select(sql<number>`count(*)`.as('total'));
  return { ...page, ...(query.total && (await counting.executeTakeFirst())) };
}

export async function listAccounts(
  db: Database,
  caller: Caller,
  query: BankAccountQuery,
): Promise<CountedPage<SupplierAccountView>> {
  const page = await accountPage(db, caller, query);
  return { ...page, items: await accountViews(db, caller, page.items.map(toSupplierAccount)) };
}

/** A spreadsheet may be used to pay, so it never holds an account that waits. */
export const listForExport = (db: Database, caller: Caller, query: BankAccountQuery) =>
  accountPage(db, caller, { ...query, status: 'confirmed', mine: false });
