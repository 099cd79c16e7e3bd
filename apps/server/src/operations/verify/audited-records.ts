import { isDeepStrictEqual } from 'node:util';
import {
  codeAndName,
  FIXED_ACCOUNTS,
  flatSupplier,
  groupBy,
  NO_ADDRESS,
  shortIban,
  toDecimal,
  type AuditEntry,
} from '@countersign/core';
import { toSupplierAccount } from '../../company/bank-accounts';
import { readCodingLists } from '../../company/coding-lists';
import { toUser } from '../../company/people';
import { toCategory } from '../../company/review-policy';
import { loadSuppliers, toDispute, toSupplier } from '../../company/suppliers';
import { auditedAccount } from '../../features/bank-accounts/store';
import { auditedFixedAccounts, readFixedAccounts } from '../../features/ledger/fixed-accounts';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { msg } from '../../platform/messages';
import type { VerifyContext } from './verify-context';

type Values = Record<string, unknown>;

/** The fields that decide who signs in as whom, what they may approve, where the money goes and where it is booked. */
const COMPARED = {
  user: ['name', 'email', 'phone', 'department', 'roles', 'approvalLimit', 'currency', 'active'],
  supplier: [
    'name',
    'taxNumber',
    'email',
    'street',
    'postcode',
    'town',
    'country',
    'paymentDays',
    'active',
    'paymentHold',
    'creditorNumber',
  ],
  bank_account: [
    'supplierId',
    'iban',
    'bic',
    'accountHolder',
    'accountStatus',
    'enteredByIds',
    'enteredByAdministrator',
    'confirmedById',
  ],
  company: [
    'taxNumber',
    'iban',
    'bic',
    'accountHolder',
    'currency',
    'invoiceTolerancePercent',
    'secondApprovalAbove',
    ...FIXED_ACCOUNTS.map((name) => `${name}InLedger` as const),
  ],
  exchange_rate: ['rate'],
  delegation: ['startsOn', 'endsOn', 'lendsAuthority'],
  cost_centre: ['code', 'ownerId'],
  category: ['name', 'active', 'ledgerAccountId'],
  ledger_account: ['code', 'name', 'active'],
  tax_code: ['code', 'name', 'active', 'rate', 'reverseCharge', 'taxAccount'],
  review_rule: ['name', 'reviewerIds', 'categoryId', 'costCentre', 'above'],
} as const;
type Subject = keyof typeof COMPARED;

/** The log says nothing of a field that an upgrade added until someone changes it, so it has the upgrade's value. */
const ADDED_BY_UPGRADE: Partial<Record<Subject, Values>> = {
  supplier: { ...NO_ADDRESS, paymentDays: null, paymentHold: null, creditorNumber: '' },
  category: { ledgerAccountId: null },
  company: { taxNumber: '', iban: null, bic: null, accountHolder: null, ...auditedFixedAccounts() },
  cost_centre: { ownerId: null },
};

const isCompared = (subject: AuditEntry['subject']): subject is Subject => subject in COMPARED;

const labelOf = (subject: Subject, field: (typeof COMPARED)[Subject][number]) =>
  subject === 'user' && field === 'currency' ? msg('verify.field.limitCurrency') : msg(`verify.field.${field}`);

type StoredRecords = AsyncGenerator<[Subject, id: string, place: string, Values]>;

async function* storedReviewPolicy(db: Database): StoredRecords {
  const { query } = db;
  for await (const rows of inBatches<Row<'costCentres'>>(db, 'costCentres', ['id']))
    for (const row of rows) yield ['cost_centre', row.id, `${row.code} ${row.name}`, row];
  for (const row of await query.selectFrom('categories').selectAll().execute())
    yield ['category', row.id, row.name, toCategory(row)];
  const named = groupBy(await query.selectFrom('ruleReviewers').selectAll().execute(), ({ ruleId }) => ruleId);
  const rules = query.selectFrom('reviewRules').crossJoin('company').selectAll('reviewRules').select('currency');
  for (const { above: minor, currency, ...row } of await rules.execute()) {
    const reviewerIds = named.get(row.id)?.map(({ userId }) => userId) ?? [];
    const above = minor === null ? null : toDecimal({ minor, currency });
    yield ['review_rule', row.id, row.name, { ...row, reviewerIds, above }];
  }
}

async function* storedAccounts(db: Database): StoredRecords {
  for await (const rows of inBatches<Row<'supplierAccounts'>>(db, 'supplierAccounts', ['id'])) {
    const suppliers = await loadSuppliers(
      db,
      rows.map(({ supplierId }) => supplierId),
    );
    for (const row of rows) {
      const name = suppliers.find(({ id }) => id === row.supplierId)?.name ?? row.supplierId;
      yield ['bank_account', row.id, `${name} (${shortIban(row.iban)})`, auditedAccount(toSupplierAccount(row))];
    }
  }
}

async function* storedCodingLists(db: Database): StoredRecords {
  const { ledgerAccounts, taxCodes } = await readCodingLists(db);
  for (const account of ledgerAccounts.values()) yield ['ledger_account', account.id, codeAndName(account), account];
  for (const code of taxCodes.values()) yield ['tax_code', code.id, codeAndName(code), code];
}

async function* storedRecords(db: Database): StoredRecords {
  yield* storedCodingLists(db);
  yield* storedReviewPolicy(db);
  yield* storedAccounts(db);
  for await (const rows of inBatches<Row<'users'>>(db, 'users', ['id']))
    for (const row of rows) yield ['user', row.id, `${row.name} <${row.email}>`, toUser(row)];
  for await (const rows of inBatches<Row<'suppliers'>>(db, 'suppliers', ['id']))
    for (const row of rows)
      yield [
        'supplier',
        row.id,
        row.name,
        { ...flatSupplier(toSupplier(row)), paymentHold: toDispute(row)?.reason ?? null },
      ];
  for (const row of await db.query.selectFrom('company').selectAll().execute())
    yield ['company', 'company', row.name, { ...row, ...auditedFixedAccounts(await readFixedAccounts(db)) }];
  for (const row of await db.query.selectFrom('exchangeRates').selectAll().execute())
    yield ['exchange_rate', row.currency, row.currency, row];
  const delegations = db.query.selectFrom('delegations').innerJoin('users', 'users.id', 'fromUserId');
  for (const row of await delegations.selectAll('delegations').select('users.name').execute())
    yield [
      'delegation',
      row.id,
      t('verify.place.deputy', { name: row.name }),
      { ...row, lendsAuthority: row.lendsAuthority === 1 },
    ];
}

const isRemoval = ({ subject, after }: AuditEntry) =>
  (subject === 'delegation' && after.deputy === null) ||
  (subject === 'review_rule' && after.active === false) ||
  (subject === 'exchange_rate' && after.rate === null);

/** Deleting one of these takes a control away, or changes where invoices are booked. */
const MISSED_IF_DELETED = [
  'exchange_rate',
  'cost_centre',
  'review_rule',
  'bank_account',
  'ledger_account',
  'tax_code',
] as const;

const unordered = (value: unknown) => (Array.isArray(value) ? new Set(value) : value);

/** Gathers what the audit log last said of each record, and then compares the records with that. */
export function auditedRecords({ db, report }: VerifyContext) {
  const logged = new Map<string, Values>();
  const expected = new Map<string, { subject: (typeof MISSED_IF_DELETED)[number]; place: string }>();

  function replay(entry: AuditEntry): void {
    const { subject, subjectId, after } = entry;
    if (!isCompared(subject)) return;
    const values = logged.get(subjectId) ?? { ...ADDED_BY_UPGRADE[subject] };
    for (const field of COMPARED[subject]) if (field in after) values[field] = after[field];
    if (isRemoval(entry)) logged.delete(subjectId);
    else logged.set(subjectId, values);
    const missed = MISSED_IF_DELETED.find((each) => each === subject);
    if (missed) expected.set(subjectId, { subject: missed, place: entry.subjectName });
  }

  async function compare(): Promise<void> {
    for await (const [subject, id, place, stored] of storedRecords(db)) {
      const values = logged.get(id);
      const fields = COMPARED[subject]
        .filter((field) => !isDeepStrictEqual(unordered(stored[field]), unordered(values?.[field])))
        .map((field) => labelOf(subject, field));
      if (fields.length > 0)
        report(place, values ? t('verify.auditLog.noChange', { fields }) : t(`verify.auditLog.noRecord.${subject}`));
      expected.delete(id);
    }
    for (const [id, { subject, place }] of expected)
      if (logged.has(id)) report(place, t(`verify.auditLog.noRemoval.${subject}`));
  }

  return { replay, compare };
}
