import { FileDeletion, fileItem, FileItem, FileQuery, ListedFile, pageOf } from '@countersign/core';
import multipart from '@fastify/multipart';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import { IdempotencyHeader } from '../requests/idempotency';
import type { Services } from '../services';
import { keepUpload, loadVisibleFile, removeFile } from './keeping';
import { listFiles } from './listing';
import { receiveUpload } from './receiving';
import { sendStoredFile } from './sending';

export function fileRoutes(app: Http, services: Services): void {
  const { db, fileStore } = services;
  app.register(multipart);

  app.get(
    '/files',
    { schema: { querystring: FileQuery, response: { 200: pageOf(ListedFile) } } },
    ({ caller, query }) => listFiles(db, caller, query),
  );

  app.post('/files', { schema: { headers: IdempotencyHeader, response: { 200: FileItem } } }, async (request) => {
    const key = request.headers['idempotency-key'];
    const file = await receiveUpload(request, fileStore, (upload) => keepUpload(services, request.caller, upload, key));
    return fileItem(file, request.caller.person);
  });

  app.get('/files/:id', { schema: { params: ById } }, async ({ caller, params }, reply) =>
    sendStoredFile(reply, fileStore, await loadVisibleFile(db, caller, params.id)),
  );

  app.delete('/files/:id', { schema: { params: ById, querystring: FileDeletion } }, async (request, reply) => {
    await removeFile(services, request.caller, request.params.id, request.query);
    return reply.code(204).send();
  });
}
