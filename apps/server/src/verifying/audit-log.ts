import { isDeepStrictEqual } from 'node:util';
import type { AuditEntry } from '@countersign/core';
import { ADMINISTRATION_CHAIN, type Link } from '../audit/chain';
import { toUser } from '../people/users';
import { inBatches } from '../platform/database/batches';
import type { Row } from '../platform/database/tables';
import { chainFollower } from './chains';
import type { Inquiry } from './inquiry';

/** What decides who a person is to the server, and what they may approve. */
const AUTHORITY = {
  email: 'e-mail address',
  roles: 'roles',
  approvalLimit: 'approval limit',
  currency: 'limit’s currency',
  active: 'status',
} as const;
const FIELDS = Object.keys(AUTHORITY) as (keyof typeof AUTHORITY)[];

type Logged = Map<string, Partial<Record<keyof typeof AUTHORITY, unknown>>>;

export const HEAD = /^\d+:[\w-]{43}$/;
const headAt = ({ position, seal }: Link) => `${position}:${seal}`;

const unordered = (value: unknown) => (Array.isArray(value) ? new Set(value) : value);

function replay(logged: Logged, { subject, subjectId, after }: AuditEntry): void {
  if (subject !== 'user' && subject !== 'supplier') return;
  const values = logged.get(subjectId) ?? {};
  for (const field of FIELDS) if (field in after) values[field] = after[field];
  logged.set(subjectId, values);
}

async function compareWithLog({ db, report }: Inquiry, logged: Logged): Promise<void> {
  for await (const rows of inBatches<Row<'users'>>(db, 'users', ['id'])) {
    for (const user of rows.map(toUser)) {
      const values = logged.get(user.id);
      const changed = FIELDS.filter((field) => !isDeepStrictEqual(unordered(user[field]), unordered(values?.[field])));
      const what = values ? `a change of ${changed.map((field) => AUTHORITY[field]).join(', ')}` : 'this person';
      if (changed.length > 0) report(`${user.name} <${user.email}>`, `the audit log has no entry for ${what}`);
    }
  }
  for await (const rows of inBatches<Row<'suppliers'>>(db, 'suppliers', ['id']))
    for (const { id, name } of rows) if (!logged.has(id)) report(name, 'the audit log has no entry for this supplier');
}

/** Gives the log's head. One kept from an earlier run shows whether the log was cut or rewritten since. */
export async function verifyAuditLog(inquiry: Inquiry, earlierHead?: string): Promise<string | undefined> {
  const { db, secretKey, report } = inquiry;
  const follow = chainFollower(secretKey, ADMINISTRATION_CHAIN);
  const logged: Logged = new Map();
  let head: string | undefined;
  let [intact, passedEarlierHead] = [true, !earlierHead];

  for await (const links of inBatches<Link>(db, 'audit', ['position'])) {
    for (const link of links) {
      const fault = follow(link);
      if (fault) report('Audit log', fault);
      else replay(logged, JSON.parse(link.text) as AuditEntry);
      intact &&= !fault;
      head = headAt(link);
      passedEarlierHead ||= head === earlierHead;
    }
  }

  if (!passedEarlierHead) report('Audit log', 'the head that you gave is not in it, so it was cut short or rewritten');
  if (!head) report('Audit log', 'every entry is missing');
  else if (intact) await compareWithLog(inquiry, logged);
  return head;
}
