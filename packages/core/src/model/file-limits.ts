import { msg } from '@countersign/messages';
import { invalid, refuse, type CheckResult } from '../refusal';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILES_PER_REQUEST = 20;
const MAX_PRIVATE_FILES = 100;
export const MAX_DAILY_UPLOAD_BYTES = 500 * 1024 * 1024;

const OFFICE_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** SVG, HTML and macro-enabled documents are left out because they can carry code. */
export const FILE_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  heic: 'image/heic',
  heif: 'image/heif',
  tif: 'image/tiff',
  tiff: 'image/tiff',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  docx: `${OFFICE_XML}.wordprocessingml.document`,
  xlsx: `${OFFICE_XML}.spreadsheetml.sheet`,
  pptx: `${OFFICE_XML}.presentationml.presentation`,
  odt: `${OPEN_DOCUMENT}.text`,
  ods: `${OPEN_DOCUMENT}.spreadsheet`,
  odp: `${OPEN_DOCUMENT}.presentation`,
  rtf: 'application/rtf',
  csv: 'text/csv',
  txt: 'text/plain',
} as const;
export type FileExtension = keyof typeof FILE_TYPES;

function isAllowed(extension: string): extension is FileExtension {
  return Object.keys(FILE_TYPES).includes(extension);
}

export function allowedExtension(name: string): FileExtension | undefined {
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return isAllowed(extension) ? extension : undefined;
}

export function checkUpload(file: { name: string; sizeBytes: number }): CheckResult {
  return allowedExtension(file.name) ? checkFileSize(file) : refuse('file_type_not_allowed', { path: 'file' });
}

export function checkFileSize({ sizeBytes }: { sizeBytes: number }): CheckResult {
  if (sizeBytes > MAX_FILE_BYTES) return refuse('file_too_large', { path: 'file' });
  return sizeBytes === 0 ? invalid('file', msg('file.empty')) : undefined;
}

export function checkRequestFileCount(count: number): CheckResult {
  if (count <= MAX_FILES_PER_REQUEST) return undefined;
  return refuse('too_many_files', { message: msg('file.tooManyOnRequest', { max: MAX_FILES_PER_REQUEST }) });
}

export function checkPrivateFileCount(count: number): CheckResult {
  if (count <= MAX_PRIVATE_FILES) return undefined;
  return refuse('too_many_files', {
    message: msg('file.tooManyPrivate', { max: MAX_PRIVATE_FILES }),
  });
}

export function checkDailyUploads(totalBytes: number): CheckResult {
  return totalBytes > MAX_DAILY_UPLOAD_BYTES ? refuse('daily_upload_limit') : undefined;
}
