import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { FileExtension } from '@countersign/core';
import { fileTypeFromFile } from 'file-type';

/** What the content may be recognised as, where that is not the extension itself. `cfb` is the old Office container. */
const RECOGNISED_AS: Partial<Record<FileExtension, string[]>> = {
  jpeg: ['jpg'],
  png: ['png', 'apng'],
  heif: ['heic'],
  tiff: ['tif'],
  doc: ['cfb', 'rtf'],
  xls: ['cfb'],
  ppt: ['cfb'],
};

const UTF16_MARK = /^(\xff\xfe|\xfe\xff)/;
const DOCUMENT_START = /^[\s\x80-\xff]*(%PDF-|<(!doctype|!--|\?xml|html|head|body|script|svg))/i;

/** Text has no signature, so it is known by what it is not. */
async function isPlainText(path: string): Promise<boolean> {
  const start = (await buffer(createReadStream(path, { end: 4095 }))).toString('latin1');
  return (UTF16_MARK.test(start) || !start.includes('\0')) && !DOCUMENT_START.test(start.replaceAll('\0', ''));
}

export async function contentMatches(path: string, extension: FileExtension): Promise<boolean> {
  if (extension === 'txt' || extension === 'csv') return isPlainText(path);
  // A damaged archive makes the library throw, and is no more a document than anything else it cannot name.
  const detected = await fileTypeFromFile(path).catch(() => undefined);
  return detected !== undefined && (RECOGNISED_AS[extension] ?? [extension]).includes(detected.ext);
}
