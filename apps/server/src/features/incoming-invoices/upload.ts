import { DAY, HOUR, refuse, type AddInvoicesQuery, type RefusalCode } from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { enforce } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { KeyCaller } from '../api-keys/key-access';
import { isZip } from '../invoice-reading/zip';
import { approvedNumber } from './change-status';
import { InvoiceIntake } from './intake';

/** Enough for thousands of scans. It keeps a key that has leaked, or a script in a loop, from filling the disk. */
const DAILY_GIGABYTES = 10;

const REFUSALS: Partial<Record<string, RefusalCode>> = {
  'invoiceFile.tooLarge': 'file_too_large',
  'invoiceFile.otherType': 'file_type_not_allowed',
};

const bytesAdded = prepared((query, id: Given<string>, after: Given<number>, before: Given<number>) =>
  query
    .selectFrom('incomingInvoices')
    .select(sql<number>`cast(coalesce(sum("sizeBytes"), 0) as bigint)`.as('bytes'))
    .where('addedById', '=', id)
    .where('addedAt', '>', after)
    .where('addedAt', '<', before),
);

async function checkDailyLimit(db: Database, { person, company: { now } }: Caller) {
  const { bytes } = only(await bytesAdded(db, person.id, now - DAY, now + HOUR));
  if (bytes < DAILY_GIGABYTES * 2 ** 30) return undefined;
  return refuse('daily_upload_limit', { message: msg('incomingInvoice.dailyLimit', { gigabytes: DAILY_GIGABYTES }) });
}

export async function addUpload(
  services: Services,
  request: FastifyRequest,
  file: NamedFile,
  { dryRun, requestId }: AddInvoicesQuery,
) {
  const { db } = services;
  const { caller, call } = request;
  const isKey: boolean = caller instanceof KeyCaller;
  if (isKey && requestId) enforce(refuse('not_allowed', { message: msg('apiKey.only.add_invoices') }));
  if (!dryRun) enforce(await checkDailyLimit(db, caller));

  const orderNumber = requestId && (await approvedNumber(db, caller, requestId));
  const intake = new InvoiceIntake(
    { ...services, workers: forCall(services.workers, call) },
    { company: caller.company, language: caller.language, by: caller.person, dryRun, orderNumber, readingsOnly: isKey },
  );
  await intake.add(file);

  const [first] = intake.problems;
  const isOfWholeFile =
    first && (!isZip(file) || (first.name === file.name && first.problem.code !== 'invoiceFile.zip.nested'));
  if (isOfWholeFile)
    enforce(refuse(REFUSALS[first.problem.code] ?? 'invalid', { path: 'file', message: first.problem }));
  return intake.result();
}
