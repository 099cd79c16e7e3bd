import {
  AUDIT_NULL_MEANINGS,
  AuditQuery,
  CostCentreQuery,
  DelegationQuery,
  isNumeric,
  RateQuery,
  recordFields,
  SupplierQuery,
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
} from '@countersign/core';
import type { z } from 'zod';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { t } from '../../platform/messages';
import { listAudit } from '../audit-log/list';
import { listCostCentres } from '../cost-centres/list';
import { listRates } from '../exchange-rates/list';
import { listDelegations } from '../people/deputies';
import { listUsers } from '../people/list';
import { listSuppliers } from '../suppliers/list';
import type { Column, Table } from './send-table';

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

const LISTS: Record<ListKind, Rows> = {
  users: everyPage(UserQuery, listUsers),
  suppliers: everyPage(SupplierQuery, (db, _, query) => listSuppliers(db, query)),
  'cost-centres': everyPage(CostCentreQuery, listCostCentres),
  'exchange-rates': everyPage(RateQuery, (db, _, query) => listRates(db, query)),
};

function columnsOf(kind: ImportKind): Column<object>[] {
  return recordFields(kind).map((field) => ({
    header: field.label,
    type: isNumeric(field) ? 'number' : 'text',
    value: (record) => writeCell(field, valuesOf(record)[field.name]),
  }));
}

export function listTable(db: Database, caller: Caller, kind: ListKind, filters: unknown): Table<object> {
  return { name: `${kind}-${caller.company.today}`, columns: columnsOf(kind), rows: LISTS[kind](db, caller, filters) };
}

const auditEntries = everyPage(AuditQuery, listAudit);

type FieldChange = AuditEntry & { field: string };

async function* fieldChanges(entries: AsyncIterable<AuditEntry>): AsyncGenerator<FieldChange> {
  for await (const entry of entries) for (const field of Object.keys(entry.after)) yield { ...entry, field };
}

function asLogged(field: string, values: AuditEntry['before']): string | undefined {
  const value = values?.[field];
  if (value === null) return AUDIT_NULL_MEANINGS[field];
  return value === undefined || typeof value === 'string' ? value : JSON.stringify(value);
}

export function auditTable(db: Database, caller: Caller, filters: unknown): Table<FieldChange> {
  return {
    name: `audit-log-${caller.company.today}`,
    rows: fieldChanges(auditEntries(db, caller, filters)),
    columns: [
      { header: 'When (UTC)', value: ({ at }) => at },
      { header: 'Who', value: ({ actor }) => actor?.name ?? 'The server' },
      { header: 'Kind', value: ({ subject }) => subject },
      { header: 'Record', value: ({ subjectName }) => subjectName },
      { header: 'Field', value: ({ field }) => field },
      { header: 'Old value', value: ({ before, field }) => asLogged(field, before) },
      { header: 'New value', value: ({ after, field }) => asLogged(field, after) },
    ],
  };
}

export function deputyTable(caller: Caller, filters: unknown): Table<DelegationView> {
  return {
    name: `deputies-${caller.company.today}`,
    rows: listDelegations(caller, DelegationQuery.parse(filters).userId),
    columns: [
      { header: 'Away', value: ({ from }) => from.name },
      { header: 'Deputy', value: ({ to }) => to.name },
      { header: 'First day', type: 'date', value: ({ startsOn }) => startsOn },
      { header: 'Last day', type: 'date', value: ({ endsOn }) => endsOn },
      { header: 'Stands in as', value: ({ roles }) => roles.map((role) => t(`role.${role}`)).join(', ') },
      { header: 'Lent authority', value: ({ lendsAuthority }) => (lendsAuthority ? 'Yes' : 'No') },
    ],
  };
}

/** It has no example row, which would end up being imported. */
export function templateTable(kind: ImportKind): Table<object> {
  return { name: `${kind}-template`, columns: columnsOf(kind), rows: [] };
}

/** The rows as they were, so that they can be corrected and imported in their turn. */
export function problemTable(kind: ImportKind, { headers, rejected }: ImportPreview): Table<RejectedRow> {
  const width = rejected.reduce((most, { cells }) => Math.max(most, cells.length), headers.length);
  return {
    name: `${kind}-problems`,
    rows: rejected,
    columns: [
      { header: 'Row', type: 'number', width: 6, value: ({ row }) => row },
      {
        header: 'Problem',
        width: 60,
        value: ({ problems }) =>
          problems.map(({ column, message }) => (column ? `${column}: ${message}` : message)).join('. '),
      },
      ...Array.from({ length: width }, (_, position): Column<RejectedRow> => ({
        header: headers[position] ?? '',
        value: ({ cells }) => cells[position],
      })),
    ],
  };
}
