import type { NumberRange } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { requestChain } from '../../company/seal-chain';
import { currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { reasonOf } from '../../platform/failure-reason';
import { msg } from '../../platform/messages';
import { readPartsOfMany } from '../../purchases/store/read-parts';
import { auditEntriesAbout, readCalendar } from '../rebuild/company-history';
import type { Discrepancy } from '../rebuild/discrepancy';
import { parseRequest, readWithDerivedRows, requestDiscrepancies, type StoredRequest } from '../rebuild/request-rows';
import { TOTALS_CHECKS } from '../rebuild/running-totals';
import { checkTransferItems } from './bank-files';
import { chainChecker } from './chains';
import type { CompanyHistory, RequestRecords } from './check';
import { checkApprovalRates, checkDays, checkMissedDates } from './dates-and-rates';
import { RECORD_CHECKS } from './mismatches';
import { reportGaps } from './number-gaps';
import { ORDER_CHECKS } from './order-mismatches';
import { checkOrderRevisions } from './order-revisions';
import { PAYABLE_CHECKS } from './payable-mismatches';
import { REVIEW_CHECKS } from './review-mismatches';
import { checkRenewal } from './renewal-mismatches';
import type { VerifyContext } from './verify-context';

const CHECKS = [
  ...RECORD_CHECKS,
  ...PAYABLE_CHECKS,
  ...ORDER_CHECKS,
  ...REVIEW_CHECKS,
  checkDays,
  checkApprovalRates,
  checkMissedDates,
  checkOrderRevisions,
  checkRenewal,
  checkTransferItems,
];

async function readHistory(db: Database, company: CompanySnapshot): Promise<CompanyHistory> {
  const changes = await auditEntriesAbout(db, 'exchange_rate');
  const rates = new Set(
    changes.flatMap(({ subjectId, after: { rate } }) => (typeof rate === 'string' ? `${subjectId} ${rate}` : [])),
  );
  const names = new Set<string>();
  for (const subject of ['company', 'supplier'] as const)
    for (const { subjectId, subjectName } of await auditEntriesAbout(db, subject))
      names.add(`${subjectId} ${subjectName}`);
  return {
    hadName: (id, name) => names.has(`${id} ${name}`),
    currency: company.currency,
    dayAt: await readCalendar(db, company),
    hadRate: (currency, rate) => (rate === null ? !(currency in company.rates) : rates.has(`${currency} ${rate}`)),
  };
}

/** Each step relies on the one before: the seals prove the timeline, that proves the records, and they give the derived rows. */
function checkRequest(
  { db, secretKey }: VerifyContext,
  stored: StoredRequest,
  besides: Pick<RequestRecords, 'decisions' | 'orderRevisions'>,
  history: CompanyHistory,
): { faults?: Message[]; discrepancies?: Discrepancy[] } {
  if (stored.timeline.length === 0) return { faults: [msg('verify.timeline.missing')] };
  const checkLink = chainChecker(secretKey, requestChain(stored.rows.request.id), 'timeline');
  const breaks = stored.timeline.flatMap((link) => checkLink(link) ?? []);
  if (breaks.length > 0) return { faults: breaks };
  const faults: Message[] = [];
  try {
    const request = parseRequest(stored);
    const records = { ...request.rows, purchase: request.purchase, ...besides };
    for (const check of CHECKS) faults.push(...check(records, request.entries, history));
    if (faults.length > 0) return { faults };
    return { discrepancies: requestDiscrepancies(db, request, history.dayAt) };
  } catch (failure) {
    return { faults: [...faults, msg('verify.request.unreadable', { reason: reasonOf(failure) })] };
  }
}

/** Checks every request, and the totals and counts that are kept over all of them. */
export async function verifyRequests(context: VerifyContext, skipped: readonly NumberRange[]) {
  const { db, report, progress } = context;
  const company = await currentSnapshot({ db, now: Date.now });
  const history = await readHistory(db, company);
  const total = await countRows(db, 'requests');
  const numbers = new Set<string>();
  let needsRebuild = false;
  function reportDiscrepancy({ place, fault }: Discrepancy) {
    needsRebuild = true;
    report(place, t(fault));
  }

  for await (const requests of inBatches<Row<'requests'>>(db, 'requests', ['seq'])) {
    const seqs = requests.map(({ seq }) => seq);
    const decisionsOf = await readPartsOfMany(db, 'decisions', seqs);
    const revisionsOf = await readPartsOfMany(db, 'orderRevisions', seqs);
    for (const stored of await readWithDerivedRows(db, requests, company)) {
      const { seq, number } = stored.rows.request;
      numbers.add(number);
      const besides = { decisions: decisionsOf(seq), orderRevisions: revisionsOf(seq) };
      const { faults = [], discrepancies = [] } = checkRequest(context, stored, besides, history);
      for (const fault of faults) report(number, t(fault));
      discrepancies.forEach(reportDiscrepancy);
    }
    progress(t('verify.progress.requests'), numbers.size / total);
  }
  await reportGaps(context, numbers, skipped);
  progress(t('verify.progress.totals'));
  for (const check of TOTALS_CHECKS) (await check(db, company)).forEach(reportDiscrepancy);
  return { requests: total, needsRebuild };
}
