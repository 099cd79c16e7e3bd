import {
  auditActorName,
  auditNullMeaning,
  AuditQuery,
  BankAccountQuery,
  CategoryQuery,
  codesInvoices,
  CodingListQuery,
  CostCentreQuery,
  costCentreToRow,
  DelegationQuery,
  financialYear,
  financialYearName,
  isNumeric,
  RateQuery,
  ReviewRuleQuery,
  ruleToRow,
  sheetWords,
  shownFields,
  SupplierQuery,
  supplierToRow,
  UserQuery,
  valuesOf,
  writeCell,
  type AuditEntry,
  type DelegationView,
  type ImportKind,
  type ImportPreview,
  type ListKind,
  type Page,
  type PageQuery,
  type RejectedRow,
  type SheetField,
} from '@countersign/core';
import { verbatim, type Message } from '@countersign/messages';
import type { z } from 'zod';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { msg, translatorFor, type Translator } from '../../platform/messages';
import { listAudit } from '../audit-log/list';
import { listForExport } from '../bank-accounts/list';
import { listCategories } from '../categories/list';
import { categoryToRow } from '../categories/save';
import { LEDGER_ACCOUNTS, TAX_CODES } from '../coding/lists';
import { listCostCentres } from '../cost-centres/list';
import type { Column, Table } from '../documents/send-table';
import { listRates } from '../exchange-rates/list';
import { listDelegations } from '../people/deputies';
import { listUsers } from '../people/list';
import { listRules } from '../reviews/list-rules';
import { listSuppliers } from '../suppliers/list';

const PAGE_SIZE = 1000;

type Rows<Row = object> = (db: Database, caller: Caller, filters: unknown) => AsyncIterable<Row>;

function everyPage<Query extends PageQuery, Row>(
  schema: z.ZodType<Query>,
  list: (db: Database, caller: Caller, query: Query) => Promise<Page<Row>>,
): Rows<Row> {
  async function* rows(db: Database, caller: Caller, query: Query) {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await list(db, caller, { ...query, limit: PAGE_SIZE, cursor, total: false });
      yield* items;
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
  // The filters are checked before the download begins.
  return (db, caller, filters) => rows(db, caller, schema.parse(filters));
}

const asRows = <Item>(page: Page<Item>, toRow: (item: Item) => object) => ({ ...page, items: page.items.map(toRow) });

const LISTS: Record<ListKind, Rows> = {
  users: everyPage(UserQuery, listUsers),
  suppliers: everyPage(SupplierQuery, async (db, _, query) => asRows(await listSuppliers(db, query), supplierToRow)),
  'cost-centres': everyPage(CostCentreQuery, async (db, caller, query) =>
    asRows(await listCostCentres(db, caller, query), costCentreToRow),
  ),
  'exchange-rates': everyPage(RateQuery, (db, _, query) => listRates(db, query)),
  categories: everyPage(CategoryQuery, async (db, { company }, query) =>
    asRows(await listCategories(db, query), (category) => categoryToRow(category, company)),
  ),
  'ledger-accounts': everyPage(CodingListQuery, (db, _, query) => LEDGER_ACCOUNTS.page(db, query)),
  'tax-codes': everyPage(CodingListQuery, (db, _, query) => TAX_CODES.page(db, query)),
  'creditor-numbers': everyPage(SupplierQuery, (db, _, query) => listSuppliers(db, query)),
  'bank-accounts': everyPage(BankAccountQuery, listForExport),
  'review-rules': everyPage(ReviewRuleQuery, async (db, { company }, query) =>
    asRows(await listRules(db, company, query), ruleToRow),
  ),
};

function columnsOf(
  t: Translator,
  fields: SheetField[],
  headers: Partial<Record<string, Message>> = {},
): Column<object>[] {
  const words = sheetWords(t);
  return fields.map((field) => ({
    header: headers[field.name] ?? msg(`sheetColumn.${field.column}`),
    type: isNumeric(field) ? 'number' : 'text',
    value: (record) => writeCell(field, valuesOf(record)[field.name], words),
  }));
}

/** Another year's budgets say so in their header, so that importing them again leaves this year's alone. */
function budgetHeader({ company }: Caller, filters: unknown): Message | undefined {
  const year = financialYear(company, CostCentreQuery.parse(filters).year);
  return year.current ? undefined : msg('sheetCell.budgetFor', { year: financialYearName(year) });
}

/** The Language column appears once a supplier has a language, so that files stay as they were until then. */
async function fieldsInUse(db: Database, { company }: Caller, kind: ImportKind): Promise<SheetField[]> {
  const withLanguage = db.query.selectFrom('suppliers').select('id').where('language', 'is not', null).limit(1);
  const hasLanguages = kind === 'suppliers' && (await withLanguage.executeTakeFirst()) !== undefined;
  return shownFields(kind, codesInvoices(company)).filter(({ name }) => name !== 'language' || hasLanguages);
}

export async function listTable(
  db: Database,
  caller: Caller,
  kind: ListKind,
  filters: unknown,
): Promise<Table<object>> {
  const t = translatorFor(caller);
  const fields = (await fieldsInUse(db, caller, kind)).filter(
    ({ name }) => name !== 'owner' || caller.company.ownerIds.size > 0,
  );
  const columns = columnsOf(t, fields, kind === 'cost-centres' ? { budget: budgetHeader(caller, filters) } : {});
  return { name: `${kind}-${caller.company.today}`, columns, rows: LISTS[kind](db, caller, filters) };
}

const auditEntries = everyPage(AuditQuery, listAudit);

type FieldChange = AuditEntry & { field: string };

async function* fieldChanges(entries: AsyncIterable<AuditEntry>): AsyncGenerator<FieldChange> {
  for await (const entry of entries) for (const field of Object.keys(entry.after)) yield { ...entry, field };
}

function asLogged(t: Translator, field: string, values: AuditEntry['before']): string | undefined {
  const value = values?.[field];
  if (value === null) return auditNullMeaning(field, t);
  return value === undefined || typeof value === 'string' ? value : JSON.stringify(value);
}

export function auditTable(db: Database, caller: Caller, filters: unknown): Table<FieldChange> {
  const t = translatorFor(caller);
  return {
    name: `audit-log-${caller.company.today}`,
    rows: fieldChanges(auditEntries(db, caller, filters)),
    columns: [
      { header: msg('listExport.audit.when'), value: ({ at }) => at },
      { header: msg('listExport.audit.who'), value: (entry) => auditActorName(entry, t) },
      { header: msg('listExport.audit.kind'), value: ({ subject }) => subject },
      { header: msg('listExport.audit.record'), value: ({ subjectName }) => subjectName },
      { header: msg('listExport.audit.field'), value: ({ field }) => field },
      { header: msg('listExport.audit.oldValue'), value: ({ before, field }) => asLogged(t, field, before) },
      { header: msg('listExport.audit.newValue'), value: ({ after, field }) => asLogged(t, field, after) },
    ],
  };
}

export function deputyTable(caller: Caller, filters: unknown): Table<DelegationView> {
  const t = translatorFor(caller);
  return {
    name: `deputies-${caller.company.today}`,
    rows: listDelegations(caller, DelegationQuery.parse(filters).userId),
    columns: [
      { header: msg('listExport.deputies.away'), value: ({ from }) => from.name },
      { header: msg('listExport.deputies.deputy'), value: ({ to }) => to.name },
      { header: msg('listExport.deputies.firstDay'), type: 'date', value: ({ startsOn }) => startsOn },
      { header: msg('listExport.deputies.lastDay'), type: 'date', value: ({ endsOn }) => endsOn },
      {
        header: msg('listExport.deputies.roles'),
        value: ({ roles, coversReviews }) =>
          [...roles.map((role) => t(`role.${role}`)), ...(coversReviews ? [t('review.reviewer')] : [])].join(', '),
      },
      {
        header: msg('listExport.deputies.lentAuthority'),
        value: ({ lendsAuthority }) => t(lendsAuthority ? 'sheetCell.yes' : 'sheetCell.no'),
      },
    ],
  };
}

/** It has no example row, which would end up being imported. */
export async function templateTable(db: Database, caller: Caller, kind: ImportKind): Promise<Table<object>> {
  const fields = await fieldsInUse(db, caller, kind);
  return { name: `${kind}-template`, columns: columnsOf(translatorFor(caller), fields), rows: [] };
}

/** The rows as they were, so that they can be corrected and imported again. */
export function problemTable(kind: ImportKind, { headers, rejected }: ImportPreview): Table<RejectedRow> {
  const width = rejected.reduce((maxRows, { cells }) => Math.max(maxRows, cells.length), headers.length);
  return {
    name: `${kind}-problems`,
    rows: rejected,
    columns: [
      { header: msg('listExport.problems.row'), type: 'number', width: 6, value: ({ row }) => row },
      {
        header: msg('listExport.problems.problem'),
        width: 60,
        value: ({ problems }) =>
          problems.map(({ column, message }) => (column ? `${column}: ${message}` : message)).join('. '),
      },
      ...Array.from({ length: width }, (_, position): Column<RejectedRow> => ({
        header: verbatim(headers[position] ?? ''),
        value: ({ cells }) => cells[position],
      })),
    ],
  };
}
