import * as core from '@countersign/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { FingerprintedHeaders, IdempotencyHeader, onceOf } from '../../company/idempotency';
import { readableBy } from '../../company/role-hooks';
import { limitBytesAtOnce } from '../../platform/http/bytes-at-once';
import { ById } from '../../platform/http/params';
import { receiveForm } from '../../platform/http/receive-form';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { KeyCaller } from '../api-keys/key-access';
import { sendStoredFile } from '../files/download';
import { checkIsFinance, dismissInvoice, matchInvoice, reopenInvoice } from './change-status';
import { loadForDownload, sendReadable } from './document';
import { listInvoices, overviewOf } from './list';
import { recordIncoming, recordReady } from './record';
import { recordFile } from './record-file';
import { startRequest } from './start-request';
import { loadWithAllLines } from './stored-invoices';
import { addUpload } from './upload';
import { viewOf } from './view';

/** An upload is held in memory until it has been read. */
const MOST_BYTES_AT_ONCE = 8 * core.MAX_FILE_BYTES;

const readers = readableBy(core.INCOMING_INVOICE_ROLES);

/** A key that gets this far was made for this route. */
const finance: onRequestHookHandler = ({ caller }, _, done) => {
  if (!(caller instanceof KeyCaller)) enforce(checkIsFinance(caller.person));
  done();
};

export function incomingInvoiceRoutes(app: Http, services: Services): void {
  const { db } = services;
  app.register(multipart);
  const withinLimit = limitBytesAtOnce(MOST_BYTES_AT_ONCE, msg('upload.tooManyAtOnce'));
  const ownShare = ({ call }: FastifyRequest) => ({ ...services, workers: forCall(services.workers, call) });
  const onOne = { params: ById, response: { 200: core.IncomingInvoice } };

  app.post(
    '/incoming-invoices',
    { onRequest: finance, schema: { querystring: core.AddInvoicesQuery, response: { 200: core.AddedInvoices } } },
    (request) =>
      withinLimit(request, core.MAX_FILE_BYTES, async () =>
        addUpload(services, request, (await receiveForm(request)).file, request.query),
      ),
  );

  app.get(
    '/incoming-invoices',
    {
      onRequest: readers,
      schema: { querystring: core.IncomingInvoiceQuery, response: { 200: core.countedPageOf(core.IncomingInvoice) } },
    },
    ({ caller, query }) => listInvoices(db, caller, query),
  );

  app.get(
    '/incoming-invoices/overview',
    { onRequest: readers, schema: { response: { 200: core.IncomingOverview } } },
    ({ caller, call }) => {
      call.stepAside();
      return overviewOf(db, caller.company, call.signal);
    },
  );

  app.get('/incoming-invoices/:id', { onRequest: readers, schema: onOne }, async ({ caller, params }) =>
    viewOf(db, caller, await loadWithAllLines(db, params.id)),
  );

  app.get('/incoming-invoices/:id/original', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    sendStoredFile(reply, services.fileStore, await loadForDownload(db, caller, params.id)),
  );

  app.get('/incoming-invoices/:id/document', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    sendReadable(services, reply, caller, await loadForDownload(db, caller, params.id)),
  );

  app.post(
    '/incoming-invoices/record',
    { onRequest: finance, schema: { body: core.RecordReadyInput, response: { 200: core.RecordedReady } } },
    (request) => recordReady(ownShare(request), request.caller, request.body),
  );

  app.post(
    '/incoming-invoices/record-file',
    { onRequest: finance, schema: { headers: FingerprintedHeaders, response: { 200: core.RequestDetail } } },
    (request) => withinLimit(request, core.MAX_FILE_BYTES, () => recordFile(services, request, request.headers)),
  );

  app.post(
    '/incoming-invoices/:id/record',
    {
      onRequest: finance,
      schema: {
        params: ById,
        headers: FingerprintedHeaders,
        body: core.RecordIncomingInput,
        response: { 200: core.RequestDetail },
      },
    },
    (request) => {
      const { caller, params, body, headers } = request;
      return recordIncoming(
        ownShare(request),
        caller,
        params.id,
        body,
        onceOf(headers, `${body.requestId}/${params.id}`),
      );
    },
  );

  app.post(
    '/incoming-invoices/:id/start-request',
    { onRequest: finance, schema: { ...onOne, headers: IdempotencyHeader, body: core.StartRequestInput } },
    (request) => {
      const { caller, params, body, headers } = request;
      return startRequest(ownShare(request), caller, params.id, body, headers['idempotency-key']);
    },
  );

  app.post(
    '/incoming-invoices/:id/match',
    { onRequest: finance, schema: { ...onOne, body: core.MatchInput } },
    ({ caller, params, body }) => matchInvoice(services, caller, params.id, body.requestId),
  );

  app.post(
    '/incoming-invoices/:id/dismiss',
    { onRequest: finance, schema: { ...onOne, body: core.CommentInput } },
    ({ caller, params, body }) => dismissInvoice(services, caller, params.id, body),
  );

  app.post('/incoming-invoices/:id/reopen', { onRequest: finance, schema: onOne }, ({ caller, params }) =>
    reopenInvoice(services, caller, params.id),
  );
}
