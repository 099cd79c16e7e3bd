import { invalid, RecordIncomingInput, refuse, type RequestDetail } from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { onceOf, type FingerprintedHeaders } from '../../company/idempotency';
import { receiveForm } from '../../platform/http/receive-form';
import { enforce, found, Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { isZip } from '../invoice-reading/zip';
import { recordIncoming } from './record';
import { addUpload } from './upload';

function parseJson(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refused(invalid('invoice', msg('incomingInvoice.sendInvoiceField')));
  }
}

/** Leaves it alone if someone else has begun to work on it meanwhile. */
async function removeUnused({ db, fileStore }: Services, id: string): Promise<void> {
  const removed = await db.write(() =>
    db.query
      .deleteFrom('incomingInvoices')
      .where('id', '=', id)
      .where('status', '=', 'open')
      .where('startedRequestId', 'is', null)
      .where('id', 'not in', db.query.selectFrom('incomingEntries').select('incomingId').where('incomingId', '=', id))
      .returning('storagePath')
      .executeTakeFirst(),
  );
  if (removed) await fileStore.remove(removed.storagePath);
}

/**
 * Adds an invoice's file and records it in one call. If that is refused, the file is not left among the incoming invoices.
 * A file that was recorded or dismissed before is left to the rules for duplicates, as a typed invoice is.
 */
export async function recordFile(
  services: Services,
  request: FastifyRequest,
  headers: z.infer<typeof FingerprintedHeaders>,
): Promise<RequestDetail> {
  const { file, fields } = await receiveForm(request);
  const input = RecordIncomingInput.parse(parseJson(fields.get('invoice')));
  if (isZip(file)) enforce(refuse('file_type_not_allowed', { path: 'file', message: msg('incomingInvoice.oneFile') }));

  const { items, repeated } = await addUpload(services, request, file, { requestId: input.requestId });
  const id = found(items[0]?.id ?? undefined);
  const ownShare = { ...services, workers: forCall(services.workers, request.call) };
  const once = onceOf(headers, `${input.requestId}/invoices`);
  try {
    return await recordIncoming(ownShare, request.caller, id, input, once, { evenIfClosed: true });
  } catch (failure) {
    if (repeated === 0) await removeUnused(services, id);
    throw failure;
  }
}
