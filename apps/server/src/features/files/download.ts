import { open } from 'node:fs/promises';
import type { StoredFile } from '@countersign/core';
import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { FileStore } from '../../platform/file-store';

export async function sendStoredFile(
  reply: FastifyReply,
  store: FileStore,
  file: Pick<StoredFile, 'name' | 'mimeType' | 'sizeBytes' | 'storagePath'>,
): Promise<void> {
  const content = await open(store.locate(file.storagePath));
  await reply
    .headers({
      'content-type': file.mimeType,
      'content-length': file.sizeBytes,
      'content-disposition': attachmentNamed(file.name),
      'content-security-policy': "sandbox; default-src 'none'",
    })
    .send(content.createReadStream());
}
