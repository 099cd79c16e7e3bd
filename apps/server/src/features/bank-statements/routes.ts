import * as core from '@countersign/core';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { onlyIf, readableBy } from '../../company/role-hooks';
import { limitBytesAtOnce } from '../../platform/http/bytes-at-once';
import { ById } from '../../platform/http/params';
import { receiveForm } from '../../platform/http/receive-form';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { acceptSuggestions } from './accept-suggestions';
import { listAlerts, resolveAlert } from './alerts';
import { readUpload } from './reading-job';
import { recordStatement } from './record-statement';

export function bankStatementRoutes(app: Http, services: Services): void {
  const { db } = services;
  app.register(multipart);
  const withinLimit = limitBytesAtOnce(4 * core.MAX_FILE_BYTES, msg('upload.tooManyAtOnce'));

  app.post(
    '/bank-statements',
    {
      onRequest: onlyIf(core.checkMayUseBank),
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
      onRequest: onlyIf(core.checkMayUseBank),
      schema: { body: core.AcceptSuggestionsInput, response: { 200: core.AcceptedSuggestions } },
    },
    ({ caller, body }) => acceptSuggestions(services, caller, body.tokens),
  );

  app.get(
    '/bank-alerts',
    {
      onRequest: readableBy(core.BANK_FILE_READERS),
      schema: { response: { 200: z.object({ items: z.array(core.BankAlert) }) } },
    },
    ({ caller }) => listAlerts(db, caller),
  );

  app.post(
    '/bank-alerts/:id/resolve',
    {
      onRequest: onlyIf(core.checkMayResolveAlert),
      schema: { params: ById, body: core.CommentInput, response: { 200: core.BankAlert } },
    },
    ({ caller, params, body }) => resolveAlert(db, caller, params.id, body),
  );
}
