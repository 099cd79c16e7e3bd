import {
  codeAndName,
  MAX_LEDGER_ACCOUNTS,
  MAX_TAX_CODES,
  referenceKey,
  refuse,
  type CodingListQuery,
  type CodingLists,
  type CountedPage,
  type LedgerAccount,
  type LedgerAccountInput,
  type TaxCode,
  type TaxCodeInput,
} from '@countersign/core';
import { toLedgerAccount, toTaxCode } from '../../company/coding-lists';
import type { Database } from '../../platform/database/database';
import { bit } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { overwriting, type OpenListEditor } from '../administration/list-editor';
import { listedColumns } from '../administration/list-records';
import { sortedPage } from '../administration/sorted-page';

/** What differs between the list of ledger accounts and that of tax codes. */
export interface CodingList<Item extends LedgerAccount, Input> {
  subject: 'ledger_account' | 'tax_code';
  max: number;
  stored: (lists: CodingLists) => ReadonlyMap<string, Item>;
  page: (db: Database, query: CodingListQuery) => Promise<CountedPage<Item>>;
  create: (input: Input) => Item;
  write: (db: Database, items: Item[]) => Promise<unknown>;
}

const newRecord = () => ({ id: newId(), active: true, version: 1 });
const columnsOf = (item: LedgerAccount) => ({ code: item.code, ...listedColumns(item, [item.code, item.name]) });

export const LEDGER_ACCOUNTS: CodingList<LedgerAccount, LedgerAccountInput> = {
  subject: 'ledger_account',
  max: MAX_LEDGER_ACCOUNTS,
  stored: ({ ledgerAccounts }) => ledgerAccounts,
  page: (db, query) => sortedPage(db.query.selectFrom('ledgerAccounts').selectAll(), query, undefined, toLedgerAccount),
  create: (input) => ({ ...newRecord(), ...input }),
  write(db, items) {
    const rows = items.map(columnsOf);
    return db.query
      .insertInto('ledgerAccounts')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
      .execute();
  },
};

export const TAX_CODES: CodingList<TaxCode, TaxCodeInput> = {
  subject: 'tax_code',
  max: MAX_TAX_CODES,
  stored: ({ taxCodes }) => taxCodes,
  page: (db, query) => sortedPage(db.query.selectFrom('taxCodes').selectAll(), query, undefined, toTaxCode),
  create: (input) => ({ ...newRecord(), reverseCharge: false, taxAccount: '', ...input }),
  write(db, items) {
    const rows = items.map((code) => ({
      ...columnsOf(code),
      rate: code.rate,
      reverseCharge: bit(code.reverseCharge),
      taxAccount: code.taxAccount,
    }));
    return db.query
      .insertInto('taxCodes')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(rows)))
      .execute();
  },
};

export function editorOf<Item extends LedgerAccount, Input extends LedgerAccountInput>(
  list: CodingList<Item, Input>,
): OpenListEditor<Item, Input> {
  const { subject, max } = list;
  return ({ company }) => {
    const byCode = new Map(Array.from(list.stored(company).values(), (item) => [referenceKey(item.code), item]));
    return {
      // The company's snapshot holds them all.
      load: () => Promise.resolve(),
      find: ({ code }) => byCode.get(referenceKey(code)) ?? null,
      propose(before, input) {
        const after: Item = before ? { ...before, ...input, version: before.version + 1 } : list.create(input);
        const holder = byCode.get(referenceKey(after.code));
        if (holder && holder.id !== after.id)
          return refuse('already_exists', { path: 'code', message: msg('coding.codeTaken', { name: holder.name }) });
        if (!before && byCode.size >= max)
          return refuse('too_many_entries', { message: msg('coding.listIsFull', { max }) });
        byCode.set(referenceKey(after.code), after);
        return { ok: true, before, after };
      },
      async save({ services, audit }, edits) {
        await list.write(
          services.db,
          edits.map(({ after }) => after),
        );
        await audit(
          ...edits.map(({ before, after }) => ({
            subject,
            subjectId: after.id,
            subjectName: codeAndName(after),
            before,
            after,
          })),
        );
      },
    };
  };
}
