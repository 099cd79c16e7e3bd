import { formatNumberRanges, numbersToSkip, type Instant } from '@countersign/core';
import { audit } from '../../company/audit-log';
import { currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import { saveRestoreNotice } from '../../features/administration/restore-notice';
import { requireBankCheck } from '../../features/bank-files/restore-check';
import { noteRestoreForLedger } from '../../features/ledger/restore-notice';
import { endAllLinks } from '../../features/sourcing/end-quote-links';
import type { Database } from '../../platform/database/database';
import type { WriteServices } from '../../purchases/services';
import { timeTaken, type Manifest } from './format';
import { pauseIntegrations } from './pause-integrations';

/** Sessions, and all that can still become one. */
const SIGN_IN_TABLES = [
  'deviceTokens',
  'handOffs',
  'sessions',
  'signInAttempts',
  'providerAttempts',
  'setupLinks',
] as const;

export interface Safeguards {
  skippedNumbers: string;
  pausedKeys: number;
  pausedWebhooks: number;
  requestsToInviteAgain: number;
}

async function skipNumbers(db: Database, { now, timeZone }: CompanySnapshot, takenAt: Instant): Promise<string> {
  const counters = await db.query.selectFrom('requestCounters').selectAll().execute();
  const ranges = numbersToSkip(counters, { takenAt, now, timeZone });
  for (const { year, last } of ranges)
    await db.query
      .insertInto('requestCounters')
      .values({ year, last })
      .onConflict((conflict) => conflict.column('year').doUpdateSet({ last }))
      .execute();
  return formatNumberRanges(ranges);
}

/** After the backup was taken, any access in it may have been revoked, and further numbers may have been given out. */
export async function applySafeguards(services: WriteServices, manifest: Manifest): Promise<Safeguards> {
  const { db } = services;
  const company = await currentSnapshot(services);
  const takenAt = Date.parse(manifest.takenAt);

  for (const table of SIGN_IN_TABLES) await db.query.deleteFrom(table).execute();
  const paused = await pauseIntegrations(db, company.now);
  await db.query.deleteFrom('orderLinks').execute();
  const requestsToInviteAgain = await endAllLinks(services, company);
  const skippedNumbers = await skipNumbers(db, company, takenAt);
  await requireBankCheck(db, takenAt);
  await noteRestoreForLedger(db, takenAt);

  await saveRestoreNotice(db, { takenAt, restoredAt: company.now, skippedNumbers });
  await audit(services, null, {
    subject: 'company',
    subjectId: 'company',
    subjectName: company.name,
    before: {},
    after: { restoredBackup: timeTaken(manifest), skippedNumbers },
  });
  return { ...paused, requestsToInviteAgain, skippedNumbers };
}
