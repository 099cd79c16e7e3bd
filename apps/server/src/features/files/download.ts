import { open } from 'node:fs/promises';
import type { StoredFile } from '@countersign/core';
import type { FastifyReply } from 'fastify';
import type { FileStore } from '../../platform/file-store';
import { downloadHeaders } from '../../platform/http/download';

export async function sendStoredFile(
  reply: FastifyReply,
  store: FileStore,
  file: Pick<StoredFile, 'name' | 'mimeType' | 'sizeBytes' | 'storagePath'>,
): Promise<void> {
  const content = await open(store.locate(file.storagePath));
  await reply
    .headers(downloadHeaders(file.name, file.mimeType))
    .header('content-length', file.sizeBytes)
    .send(content.createReadStream());
}
