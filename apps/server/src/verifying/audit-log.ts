import { parseNumberRanges, type AuditEntry, type NumberRange } from '@countersign/core';
import { ADMINISTRATION_CHAIN, type Link } from '../audit/chain';
import { inBatches } from '../platform/database/batches';
import { administeredRecords } from './administered';
import { chainFollower } from './chains';
import type { Inquiry } from './inquiry';

export const HEAD = /^\d+:[\w-]{43}$/;
const headAt = ({ position, seal }: Link) => `${position}:${seal}`;

const numbersSkippedBy = ({ subject, after: { skippedNumbers } }: AuditEntry) =>
  subject === 'company' && typeof skippedNumbers === 'string' ? parseNumberRanges(skippedNumbers) : [];

/**
 * Gives the log's head, and the request numbers that restores skipped. A head kept from an earlier run shows whether the
 * log was cut or rewritten since.
 */
export async function verifyAuditLog(inquiry: Inquiry, earlierHead?: string) {
  const { db, secretKey, report } = inquiry;
  const follow = chainFollower(secretKey, ADMINISTRATION_CHAIN);
  const records = administeredRecords(inquiry);
  const skipped: NumberRange[] = [];
  let head: string | undefined;
  let [intact, passedEarlierHead] = [true, !earlierHead];

  for await (const links of inBatches<Link>(db, 'audit', ['position'])) {
    for (const link of links) {
      const fault = follow(link);
      if (fault) report('Audit log', fault);
      else {
        const entry = JSON.parse(link.text) as AuditEntry;
        records.replay(entry);
        skipped.push(...numbersSkippedBy(entry));
      }
      intact &&= !fault;
      head = headAt(link);
      passedEarlierHead ||= head === earlierHead;
    }
  }

  if (!passedEarlierHead) report('Audit log', 'the head that you gave is not in it, so it was cut short or rewritten');
  if (!head) report('Audit log', 'every entry is missing');
  else if (intact) await records.compare();
  return { head, skipped };
}
