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
import type { FileStore, SavedContent } from '../../platform/file-store';
import { leastFileBytes } from '../../platform/http/bytes-at-once';
import { enforce, Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';

export type Upload = SavedContent & UploadFields & { mimeType: string };

type NamedContent = SavedContent & { name: string };

export interface ReceivedForm {
  fields: Record<string, unknown>;
  /** In the store, but not yet checked. Whoever does not keep it must remove it. */
  file?: NamedContent;
}

// Reads one byte more than the limit, to tell a file that is too large from one that just fits. For the same reason,
// `fieldSize` is far above what any text field accepts.
const FORM = {
  throwFileSizeLimit: false,
  limits: { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 64 * 1024 },
};

const isSystemError = (failure: unknown) => failure instanceof Error && 'syscall' in failure;

const malformed = () => new Refused(invalid('file', msg('upload.malformed')));

/** Browsers escape quotes and line breaks in a file's name, and nothing else. */
const nameAsChosen = (sent = '') => sent.replace(/%(22|0D|0A)/g, decodeURIComponent);

/** Streams a multipart form's file into the store, unless `isWanted` says no to its name. */
export async function receiveForm(
  request: FastifyRequest,
  store: FileStore,
  isWanted: (name: string) => boolean = () => true,
  mostFields = FORM.limits.fields,
): Promise<ReceivedForm> {
  const form: ReceivedForm = { fields: {} };
  // The limit on all text together stays the same, even if `mostFields` allows more fields.
  let room = FORM.limits.fields * FORM.limits.fieldSize;
  try {
    for await (const part of request.parts({ ...FORM, limits: { ...FORM.limits, fields: mostFields } })) {
      if (part.type === 'field') {
        form.fields[part.fieldname] = part.value;
        room -= (typeof part.value === 'string' ? part.value : JSON.stringify(part.value)).length;
        if (room < 0) throw malformed();
      } else {
        const name = nameAsChosen(part.filename);
        if (isWanted(name)) form.file = { ...(await store.save(part.file)), name };
        else part.file.resume();
      }
    }
    return form;
  } catch (failure) {
    if (form.file) await store.remove(form.file.storagePath);
    throw isSystemError(failure) ? failure : malformed();
  }
}

/** Checks a file's name, size and content, whoever sent it. */
export async function checkedUpload(
  store: FileStore,
  file: NamedContent,
  fields: ReceivedForm['fields'] = {},
): Promise<Upload> {
  const upload = { ...file, ...UploadFields.parse({ name: file.name, ...fields }) };
  enforce(checkUpload(upload));

  const { contentMatches } = await import('./content-check');
  const extension = allowedExtension(upload.name);
  if (!extension || !(await contentMatches(store.locate(file.storagePath), extension))) {
    throw new Refused(refuse('file_type_not_allowed', { path: 'file', message: msg('upload.wrongContent') }));
  }
  return { ...upload, mimeType: FILE_TYPES[extension] };
}

/** Streams an upload into the store and hands it to `keep`. If anything goes wrong, nothing stays on disk. */
export async function receiveUpload<Kept>(
  request: FastifyRequest,
  store: FileStore,
  keep: (upload: Upload) => Promise<Kept>,
): Promise<Kept> {
  if (leastFileBytes(request) > MAX_FILE_BYTES) enforce(refuse('file_too_large', { path: 'file' }));
  const { fields, file } = await receiveForm(request, store);
  if (!file) throw malformed();
  try {
    return await keep(await checkedUpload(store, file, fields));
  } catch (failure) {
    await store.remove(file.storagePath);
    throw failure;
  }
}
