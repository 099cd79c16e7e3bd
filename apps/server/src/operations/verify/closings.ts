import type { AuditEntry, Day } from '@countersign/core';
import { digestAfter } from '../../features/ledger/closed-digest';
import type { Database } from '../../platform/database/database';
import { ROWS_PER_BATCH } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import type { VerifyContext } from './verify-context';

async function storedDigest({ query }: Database, through: Day): Promise<string> {
  let [digest, after] = ['', 0];
  for (;;) {
    const requests = await query
      .selectFrom('closedRequests')
      .selectAll()
      .where('through', '=', through)
      .where('requestSeq', '>', after)
      .orderBy('requestSeq')
      .limit(ROWS_PER_BATCH)
      .execute();
    const last = requests.at(-1)?.requestSeq;
    if (last === undefined) return digest;
    const balances = await query
      .selectFrom('closedBalances')
      .selectAll()
      .where('through', '=', through)
      .where('requestSeq', '>', after)
      .where('requestSeq', '<=', last)
      .orderBy('requestSeq')
      .orderBy('since')
      .execute();
    [digest, after] = [digestAfter(digest, requests, balances), last];
  }
}

/** Gathers the closings that the audit log has, and then compares the stored balances with their digests. */
export function auditedClosings({ db, report }: VerifyContext) {
  const logged = new Map<Day, unknown>();

  function replay({ subject, after: { closedThrough, closedDigest } }: AuditEntry): void {
    if (subject === 'company' && typeof closedThrough === 'string') logged.set(closedThrough, closedDigest);
  }

  async function compare(): Promise<void> {
    const place = t('verify.closings.place');
    const { closedThrough = null } =
      (await db.query.selectFrom('company').select('closedThrough').executeTakeFirst()) ?? {};
    if (closedThrough !== ([...logged.keys()].at(-1) ?? null)) report(place, t('verify.closings.otherLastDay'));

    const finished = await db.query.selectFrom('closings').select('through').where('reachedSeq', 'is', null).execute();
    const stored = new Set(finished.map(({ through }) => through));
    for (const through of new Set([...logged.keys(), ...stored]))
      if (!stored.has(through) || logged.get(through) !== (await storedDigest(db, through)))
        report(place, t('verify.closings.altered', { through }));
  }

  return { replay, compare };
}
