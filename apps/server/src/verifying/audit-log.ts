import type { AuditEntry } from '@countersign/core';
import { ADMINISTRATION_CHAIN, type Link } from '../audit/chain';
import { inBatches } from '../platform/database/batches';
import { administeredRecords } from './administered';
import { chainFollower } from './chains';
import type { Inquiry } from './inquiry';

export const HEAD = /^\d+:[\w-]{43}$/;
const headAt = ({ position, seal }: Link) => `${position}:${seal}`;

/** Gives the log's head. One kept from an earlier run shows whether the log was cut or rewritten since. */
export async function verifyAuditLog(inquiry: Inquiry, earlierHead?: string): Promise<string | undefined> {
  const { db, secretKey, report } = inquiry;
  const follow = chainFollower(secretKey, ADMINISTRATION_CHAIN);
  const records = administeredRecords(inquiry);
  let head: string | undefined;
  let [intact, passedEarlierHead] = [true, !earlierHead];

  for await (const links of inBatches<Link>(db, 'audit', ['position'])) {
    for (const link of links) {
      const fault = follow(link);
      if (fault) report('Audit log', fault);
      else records.replay(JSON.parse(link.text) as AuditEntry);
      intact &&= !fault;
      head = headAt(link);
      passedEarlierHead ||= head === earlierHead;
    }
  }

  if (!passedEarlierHead) report('Audit log', 'the head that you gave is not in it, so it was cut short or rewritten');
  if (!head) report('Audit log', 'every entry is missing');
  else if (intact) await records.compare();
  return head;
}
