import * as core from '@countersign/core';
import * as z from 'zod';
import { ownAccountOf } from '../../company/bank-accounts';
import type { Caller } from '../../company/caller';
import { FingerprintedHeaders, IdempotencyHeader, onceOf } from '../../company/idempotency';
import { onlyIf, readableBy } from '../../company/role-hooks';
import type { Database } from '../../platform/database/database';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { cancelling, confirming, recordOutcomes, returning } from './close-file';
import { sendByHandList, sendPain001 } from './download';
import { makeFile } from './make-file';
import { previewFile } from './plan-file';
import { recordBankCheck, uncheckedSince } from './restore-check';
import { listBankFiles, readBankFile, selectBankFiles } from './views';

const readers = readableBy(core.BANK_FILE_READERS);
const finance = onlyIf(core.checkMayUseBank);

async function bankStatus(db: Database, { company }: Caller): Promise<core.BankStatus> {
  const hasAccount = ownAccountOf(company) !== null;
  return {
    hasAccount,
    inUse: hasAccount || (await selectBankFiles(db).limit(1).execute()).length > 0,
    uncheckedSince: await uncheckedSince(db),
  };
}

export function bankFileRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: core.BankFile };
  const onOne = { params: ById, headers: FingerprintedHeaders, response };

  app.get('/bank-status', { onRequest: readers, schema: { response: { 200: core.BankStatus } } }, ({ caller }) =>
    bankStatus(db, caller),
  );

  app.post(
    '/bank-status/checked',
    { onRequest: finance, schema: { response: { 200: core.BankStatus } } },
    async ({ caller }) => {
      await administer(services, caller, recordBankCheck, core.checkMayUseBank);
      return bankStatus(db, caller);
    },
  );

  app.post(
    '/bank-files/preview',
    { onRequest: finance, schema: { body: core.BankFileInput, response: { 200: core.BankFilePreview } } },
    ({ caller, body }) => previewFile(db, caller, body),
  );

  app.post(
    '/bank-files',
    { onRequest: finance, schema: { headers: IdempotencyHeader, body: core.BankFileInput, response } },
    ({ caller, body, headers }) => makeFile(services, caller, body, headers['idempotency-key']),
  );

  app.get(
    '/bank-files',
    {
      onRequest: readers,
      schema: { querystring: core.PageQuery, response: { 200: core.pageOf(core.BankFileSummary) } },
    },
    ({ query }) => listBankFiles(db, query),
  );

  app.get('/bank-files/:id', { onRequest: readers, schema: { params: ById, response } }, ({ caller, params }) =>
    readBankFile(db, caller, params.id),
  );

  app.get('/bank-files/:id/pain.001.xml', { onRequest: readers, schema: { params: ById } }, ({ params }, reply) =>
    sendPain001(services, reply, params.id),
  );

  for (const format of ['csv', 'xlsx'] as const)
    app.get(
      `/bank-files/:id/by-hand.${format}`,
      { onRequest: readers, schema: { params: ById } },
      async ({ caller, params }, reply) => sendByHandList(reply, format, await readBankFile(db, caller, params.id)),
    );

  app.post(
    '/bank-files/:id/confirm',
    { onRequest: finance, schema: { ...onOne, body: core.ConfirmBankFileInput } },
    ({ caller, params: { id }, headers, body }) =>
      recordOutcomes(services, caller, id, onceOf(headers, `${id}/confirm`), confirming(body)),
  );

  app.post(
    '/bank-files/:id/cancel',
    { onRequest: finance, schema: { ...onOne, body: core.CommentInput } },
    ({ caller, params: { id }, headers, body }) =>
      recordOutcomes(services, caller, id, onceOf(headers, `${id}/cancel`), cancelling(body)),
  );

  app.post(
    '/bank-files/:id/transfers/:endToEndId/return',
    {
      onRequest: finance,
      schema: { ...onOne, params: ById.extend({ endToEndId: z.string() }), body: core.ReturnTransferInput },
    },
    ({ caller, params: { id, endToEndId }, headers, body }) => {
      const once = onceOf(headers, `${id}/transfers/${encodeURIComponent(endToEndId)}/return`);
      return recordOutcomes(services, caller, id, once, returning(endToEndId, body));
    },
  );
}
