import { FileDeletion, fileItem, FileItem, FileQuery, ListedFile, MAX_FILE_BYTES, pageOf } from '@countersign/core';
import multipart from '@fastify/multipart';
import { IdempotencyHeader } from '../../company/idempotency';
import { leastFileBytes, limitBytesAtOnce } from '../../platform/http/bytes-at-once';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { refuseEarly } from './daily-limit';
import { sendStoredFile } from './download';
import { loadVisibleFile } from './file-access';
import { listFiles } from './list';
import { removeFile } from './remove-from-store';
import { keepUpload } from './store-file';
import { receiveUpload } from './upload';

/** An upload takes room on the disk before it counts towards the day's limit. */
const MOST_BYTES_AT_ONCE = 32 * MAX_FILE_BYTES;

export function fileRoutes(app: Http, services: Services): void {
  const { db, fileStore } = services;
  app.register(multipart);
  const withinLimit = limitBytesAtOnce(MOST_BYTES_AT_ONCE, msg('upload.tooManyAtOnce'));

  app.get(
    '/files',
    { schema: { querystring: FileQuery, response: { 200: pageOf(ListedFile) } } },
    ({ caller, query }) => listFiles(db, caller, query),
  );

  app.post('/files', { schema: { headers: IdempotencyHeader, response: { 200: FileItem } } }, async (request) => {
    const key = request.headers['idempotency-key'];
    const { caller } = request;
    const file = await withinLimit(request, MAX_FILE_BYTES, async () => {
      await refuseEarly(db, caller, Math.min(leastFileBytes(request), MAX_FILE_BYTES), key);
      // If the caller has disconnected, reading their form would wait for ever.
      request.call.signal.throwIfAborted();
      return receiveUpload(request, fileStore, (upload) => keepUpload(services, caller, upload, key));
    });
    return fileItem(file, caller.person);
  });

  app.get('/files/:id', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    sendStoredFile(reply, fileStore, await loadVisibleFile(db, caller, params.id)),
  );

  app.delete('/files/:id', { schema: { params: ById, querystring: FileDeletion } }, async (request, reply) => {
    await removeFile(services, request.caller, request.params.id, request.query);
    return reply.code(204).send();
  });
}
