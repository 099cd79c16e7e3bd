import { parseNumberRanges, type AuditEntry, type NumberRange } from '@countersign/core';
import { ADMINISTRATION_CHAIN, type Link } from '../../company/seal-chain';
import { inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { auditedRecords } from './audited-records';
import { chainChecker } from './chains';
import { auditedClosings } from './closings';
import type { VerifyContext } from './verify-context';

export const HEAD = /^\d+:[\w-]{43}$/;
const headAt = ({ position, seal }: Link) => `${position}:${seal}`;

const numbersSkippedBy = ({ subject, after: { skippedNumbers } }: AuditEntry) =>
  subject === 'company' && typeof skippedNumbers === 'string' ? parseNumberRanges(skippedNumbers) : [];

/**
 * Gives the log's head, and the request numbers that restores skipped. A head kept from an earlier run shows whether the
 * log was cut or rewritten since.
 */
export async function verifyAuditLog(context: VerifyContext, earlierHead?: string) {
  const { db, secretKey, report } = context;
  const place = t('verify.place.auditLog');
  const checkLink = chainChecker(secretKey, ADMINISTRATION_CHAIN, 'auditLog');
  const records = auditedRecords(context);
  const closings = auditedClosings(context);
  const skipped: NumberRange[] = [];
  let head: string | undefined;
  let [intact, passedEarlierHead] = [true, !earlierHead];

  for await (const links of inBatches<Link>(db, 'audit', ['position'])) {
    for (const link of links) {
      const fault = checkLink(link);
      if (fault) report(place, t(fault));
      else {
        const entry = JSON.parse(link.text) as AuditEntry;
        records.replay(entry);
        closings.replay(entry);
        skipped.push(...numbersSkippedBy(entry));
      }
      intact &&= !fault;
      head = headAt(link);
      passedEarlierHead ||= head === earlierHead;
    }
  }

  if (!passedEarlierHead) report(place, t('verify.auditLog.headMissing'));
  if (!head) report(place, t('verify.auditLog.empty'));
  else if (intact) await records.compare();
  if (head && intact) await closings.compare();
  return { head, skipped };
}
