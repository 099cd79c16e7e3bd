import { checkMayRead, MOST_DOSSIERS, refuse, REPORT_ROLES, RequestFilter } from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../../company/caller';
import { toPerson } from '../../company/people';
import { snapshotAt } from '../../company/snapshot';
import { downloadHeaders } from '../../platform/http/download';
import { enforce, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import { zipStream } from '../../platform/zip-stream';
import type { Services } from '../../purchases/services';
import { runPdfJob } from '../documents/draw-pdf';
import { inDocumentQueue } from '../documents/send-pdf';
import { REPORT_JOBS } from '../reports/jobs';
import { asking } from '../reports/report-query';
import { findSession } from '../sign-in/sessions';
import { archiveEntries, type ArchivedRequest } from './archive';
import { invoiceOriginals } from './invoice-originals';
import { drawDossier } from './job';
import { readRecord } from './record';

/** A download can last many minutes, and must not outlast the session or the role that began it. */
async function callerNow(services: Services, { token, language }: FastifyRequest['caller']): Promise<Caller> {
  const session = await findSession(services, token);
  if (!session) throw new Refused(refuse('not_signed_in'));
  return { person: toPerson(session), company: await snapshotAt(services, session.revision), language };
}

async function* drawn(services: Services, { call, caller }: Pick<FastifyRequest, 'call' | 'caller'>, seqs: number[]) {
  for (const seq of seqs) {
    yield await inDocumentQueue(services, call, async (ownShare): Promise<ArchivedRequest> => {
      const { id } = await services.db.query
        .selectFrom('requests')
        .select('id')
        .where('seq', '=', seq)
        .executeTakeFirstOrThrow();
      const { record, files } = await readRecord(services, await callerNow(services, caller), id);
      return {
        request: record.request,
        files: [...files, ...(await invoiceOriginals(services.db, seq, files))],
        dossier: await runPdfJob(ownShare, drawDossier, JSON.stringify(record)),
      };
    });
  }
}

export function archiveRoute(app: Http, services: Services): void {
  // Not under /exports, all of which an API key may read.
  app.get('/dossiers.zip', { schema: { querystring: RequestFilter } }, async (request, reply) => {
    const { call, caller, query } = request;
    enforce(checkMayRead(caller.person, REPORT_ROLES));
    const asked = asking(caller, { ...query, limit: MOST_DOSSIERS + 1 });
    const seqs = await forCall(services.workers, call).run(REPORT_JOBS.findRequests, asked);
    if (seqs.length > MOST_DOSSIERS)
      enforce(refuse('too_many_entries', { message: msg('dossierArchive.tooMany', { max: MOST_DOSSIERS }) }));

    const entries = archiveEntries(services, caller, drawn(services, request, seqs));
    await reply
      .headers(downloadHeaders(`dossiers-${caller.company.today}.zip`, 'application/zip'))
      .send(await zipStream(entries, call.signal));
  });
}
