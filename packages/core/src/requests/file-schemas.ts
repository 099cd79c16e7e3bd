import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { buttonsNamed } from '../schemas/buttons';
import { flagParameter, Named, PageQuery, parameter, searchParameter } from '../schemas/common';
import { id, requiredLine } from '../schemas/fields';

export const FileItem = z.object({
  id: z.string(),
  requestId: z.string().nullable(),
  /** The offer, delivery or invoice that it belongs to. */
  attachedTo: z.string().nullable(),
  ownerId: z.string(),
  owner: Named,
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  uploadedAt: z.string(),
  /** Deleted by its owner after a decision. Only administrators still see it. */
  hidden: z.boolean(),
  actions: buttonsNamed(['delete_file']),
});
export type FileItem = z.infer<typeof FileItem>;

/** Private files come first, then each request's, newest request first. */
export const ListedFile = FileItem.extend({
  request: z.object({ id: z.string(), number: z.string(), title: z.string() }).nullable(),
});
export type ListedFile = z.infer<typeof ListedFile>;

export const FileQuery = PageQuery.extend({ q: searchParameter, requestId: parameter(id()) });
export type FileQuery = z.infer<typeof FileQuery>;

/** With `onlyPrivate`, a file that has joined a request is left there. */
export const FileDeletion = z.object({ onlyPrivate: flagParameter });
export type FileDeletion = z.infer<typeof FileDeletion>;

// A download is saved under this name, so it must not lead into another folder.
const fileName = requiredLine(255, fieldError('file.needsName')).overwrite((name) => name.replace(/[/\\]/g, '_'));

/** `name` replaces the file part's own, since phones upload from a copy under another name. */
export const UploadFields = z.object({ requestId: parameter(id()), name: fileName });
export type UploadFields = z.infer<typeof UploadFields>;
