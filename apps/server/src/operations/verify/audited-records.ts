import { isDeepStrictEqual } from 'node:util';
import type { AuditEntry } from '@countersign/core';
import { toUser } from '../../company/people';
import { toSupplier } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { inBatches } from '../../platform/database/tables/batches';
import type { VerifyContext } from './verify-context';

type Subject = AuditEntry['subject'];
type Values = Record<string, unknown>;

/** What decides who signs in as whom, what they may approve, and where the money goes. */
const COMPARED: Partial<Record<Subject, Record<string, string>>> = {
  user: {
    name: 'name',
    email: 'e-mail address',
    phone: 'phone number',
    department: 'department',
    roles: 'roles',
    approvalLimit: 'approval limit',
    currency: 'limit’s currency',
    active: 'status',
  },
  supplier: { name: 'name', taxNumber: 'tax number', email: 'e-mail address', active: 'status' },
  company: {
    currency: 'currency',
    invoiceTolerancePercent: 'invoice tolerance',
    secondApprovalAbove: 'the amount that needs a second approval',
  },
  exchange_rate: { rate: 'rate' },
  delegation: { startsOn: 'first day', endsOn: 'last day', lendsAuthority: 'lent authority' },
};

async function* storedRecords(db: Database): AsyncGenerator<[Subject, id: string, place: string, Values]> {
  for await (const rows of inBatches<Row<'users'>>(db, 'users', ['id']))
    for (const row of rows) yield ['user', row.id, `${row.name} <${row.email}>`, toUser(row)];
  for await (const rows of inBatches<Row<'suppliers'>>(db, 'suppliers', ['id']))
    for (const row of rows) yield ['supplier', row.id, row.name, toSupplier(row)];
  for (const row of await db.query.selectFrom('company').selectAll().execute())
    yield ['company', 'company', row.name, row];
  for (const row of await db.query.selectFrom('exchangeRates').selectAll().execute())
    yield ['exchange_rate', row.currency, row.currency, row];
  const delegations = db.query.selectFrom('delegations').innerJoin('users', 'users.id', 'fromUserId');
  for (const row of await delegations.selectAll('delegations').select('users.name').execute())
    yield ['delegation', row.id, `${row.name}’s deputy`, { ...row, lendsAuthority: row.lendsAuthority === 1 }];
}

const isRemoval = ({ subject, after }: AuditEntry) =>
  (subject === 'delegation' && after.deputy === null) || (subject === 'exchange_rate' && after.rate === null);

const unordered = (value: unknown) => (Array.isArray(value) ? new Set(value) : value);

/** Gathers what the audit log last said of each record, and then holds the records to that. */
export function auditedRecords({ db, report }: VerifyContext) {
  const logged = new Map<string, Values>();
  const loggedRates = new Set<string>();

  function replay(entry: AuditEntry): void {
    const { subject, subjectId, after } = entry;
    const fields = COMPARED[subject];
    if (!fields) return;
    const values = logged.get(subjectId) ?? {};
    for (const field of Object.keys(fields)) if (field in after) values[field] = after[field];
    if (isRemoval(entry)) logged.delete(subjectId);
    else logged.set(subjectId, values);
    if (subject === 'exchange_rate') loggedRates.add(subjectId);
  }

  async function compare(): Promise<void> {
    for await (const [subject, id, place, stored] of storedRecords(db)) {
      const values = logged.get(id);
      const changed = Object.entries(COMPARED[subject] ?? {}).flatMap(([field, label]) =>
        isDeepStrictEqual(unordered(stored[field]), unordered(values?.[field])) ? [] : label,
      );
      const what = values ? `a change of ${changed.join(', ')}` : `this ${subject.replace('_', ' ')}`;
      if (changed.length > 0) report(place, `the audit log has no entry for ${what}`);
      loggedRates.delete(id);
    }
    for (const currency of loggedRates)
      if (logged.has(currency)) report(currency, 'the audit log has no entry for the removal of this exchange rate');
  }

  return { replay, compare };
}
