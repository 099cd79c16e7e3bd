import * as core from '@countersign/core';
import multipart from '@fastify/multipart';
import type { onRequestHookHandler } from 'fastify';
import * as z from 'zod';
import { limitBytesAtOnce } from '../../platform/http/bytes-at-once';
import { ById } from '../../platform/http/params';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { receiveForm } from '../incoming-invoices/upload';
import { acceptSuggestions } from './accept-suggestions';
import { listAlerts, resolveAlert } from './alerts';
import { readUpload } from './reading-job';
import { recordStatement } from './record-statement';

const only =
  (check: (person: core.Person) => core.CheckResult): onRequestHookHandler =>
  ({ caller }, _, done) => {
    enforce(check(caller.person));
    done();
  };

export function bankStatementRoutes(app: Http, services: Services): void {
  const { db } = services;
  app.register(multipart);
  const withinLimit = limitBytesAtOnce(4 * core.MAX_FILE_BYTES, msg('upload.tooManyAtOnce'));

  app.post(
    '/bank-statements',
    {
      onRequest: only(core.checkMayUseBank),
      schema: { querystring: core.BankStatementQuery, response: { 200: core.BankStatementResult } },
    },
    (request) =>
      withinLimit(request, core.MAX_FILE_BYTES, async () => {
        const workers = forCall(services.workers, request.call);
        const read = await readUpload(workers, (await receiveForm(request)).file);
        return recordStatement({ ...services, workers }, request.caller, read, request.query.dryRun);
      }),
  );

  app.post(
    '/bank-statements/accept',
    {
      onRequest: only(core.checkMayUseBank),
      schema: { body: core.AcceptSuggestionsInput, response: { 200: core.AcceptedSuggestions } },
    },
    ({ caller, body }) => acceptSuggestions(services, caller, body.tokens),
  );

  app.get(
    '/bank-alerts',
    {
      onRequest: only((person) => core.checkMayRead(person, core.BANK_FILE_READERS)),
      schema: { response: { 200: z.object({ items: z.array(core.BankAlert) }) } },
    },
    ({ caller }) => listAlerts(db, caller),
  );

  app.post(
    '/bank-alerts/:id/resolve',
    {
      onRequest: only(core.checkMayResolveAlert),
      schema: { params: ById, body: core.CommentInput, response: { 200: core.BankAlert } },
    },
    ({ caller, params, body }) => resolveAlert(db, caller, params.id, body),
  );
}
