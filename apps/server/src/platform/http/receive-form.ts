import { invalid, MAX_FILE_BYTES, refuse } from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import { msg } from '../messages';
import type { NamedFile } from '../named-file';
import { leastFileBytes } from './bytes-at-once';
import { enforce, Refused } from './refused';

/** Reads one byte more than the limit, so that the reader can tell a file that is too large. */
export async function receiveForm(request: FastifyRequest) {
  if (leastFileBytes(request) > MAX_FILE_BYTES) enforce(refuse('file_too_large', { path: 'file' }));
  const fields = new Map<string, string>();
  const limits = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 4096 };
  const options = { limits, throwFileSizeLimit: false };
  async function readForm() {
    let file: NamedFile | undefined;
    for await (const part of request.parts(options)) {
      if (part.type === 'file') file = { name: part.filename || '', bytes: await part.toBuffer() };
      else if (typeof part.value === 'string') fields.set(part.fieldname, part.value);
    }
    return file;
  }
  // If the caller has disconnected, reading their form would wait for ever.
  request.call.signal.throwIfAborted();
  const file = await readForm().catch(() => undefined);
  if (!file) throw new Refused(invalid('file', msg('upload.malformed')));
  return { file: { ...file, name: fields.get('name') ?? file.name }, fields };
}
