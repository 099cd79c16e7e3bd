import {
  allowedExtension,
  checkUpload,
  FILE_TYPES,
  invalid,
  MAX_FILE_BYTES,
  refuse,
  UploadFields,
} from '@countersign/core';
import type { FastifyRequest } from 'fastify';
import type { FileStore, SavedContent } from '../platform/file-store';
import { enforce, Refused } from '../platform/http/refused';
import { contentMatches } from './content-check';

export type Upload = SavedContent & UploadFields & { mimeType: string };

const FORM_OVERHEAD_BYTES = 1024 * 1024;

// One byte past the limit is let through, which is how a file that is too large shows itself.
const FORM = {
  throwFileSizeLimit: false,
  limits: { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 4096 },
};

const isSystemError = (failure: unknown) => failure instanceof Error && 'syscall' in failure;

/** Browsers escape quotes and line breaks in a file's name, and nothing else. */
const nameAsChosen = (sent = '') => sent.replace(/%(22|0D|0A)/g, decodeURIComponent);

/** Streams an upload into the store and hands it to `keep`. If anything goes wrong, nothing stays on disk. */
export async function receiveUpload<Kept>(
  request: FastifyRequest,
  store: FileStore,
  keep: (upload: Upload) => Promise<Kept>,
): Promise<Kept> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + FORM_OVERHEAD_BYTES)
    enforce(refuse('file_too_large', { path: 'file' }));
  const malformed = new Refused(invalid('file', 'Send one file as the part “file” of a multipart form'));
  const fields: Record<string, unknown> = {};
  const saved: SavedContent[] = [];

  async function readForm() {
    for await (const part of request.parts(FORM)) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else {
        fields.name ??= nameAsChosen(part.filename);
        saved.push(await store.save(part.file));
      }
    }
  }

  try {
    await readForm().catch((failure: unknown) => {
      throw isSystemError(failure) ? failure : malformed;
    });
    const [content] = saved;
    if (!content) throw malformed;
    const upload = { ...content, ...UploadFields.parse(fields) };
    enforce(checkUpload(upload));

    const extension = allowedExtension(upload.name);
    if (!extension || !(await contentMatches(store.locate(content.storagePath), extension))) {
      throw new Refused(
        refuse('file_type_not_allowed', { path: 'file', message: 'The file’s content is not what its name says' }),
      );
    }
    return await keep({ ...upload, mimeType: FILE_TYPES[extension] });
  } catch (failure) {
    for (const { storagePath } of saved) await store.remove(storagePath);
    throw failure;
  }
}
