import { createReadStream } from 'node:fs';
import { buffer, text } from 'node:stream/consumers';
import { FILE_TYPES, type FileExtension } from '@countersign/core';
import { fileTypeFromFile } from 'file-type';
import { openPromise as openZip } from 'yauzl';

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
const DOCUMENT_START =
  /^[\s\x80-\xff]*(%PDF-|<(!doctype|!--|\?xml|(html|head|body|script|style|svg|iframe|meta|title|table|div|img|h1|a|p)[\s/>]))/i;

/** Text has no signature, so this only rules out binary content, PDF and markup. */
async function isPlainText(path: string): Promise<boolean> {
  const start = (await buffer(createReadStream(path, { end: 4095 }))).toString('latin1');
  return (UTF16_MARK.test(start) || !start.includes('\0')) && !DOCUMENT_START.test(start.replaceAll('\0', ''));
}

const MOST_PARTS = 10_000;
const MOST_LISTING_BYTES = 1024 * 1024;

/** Goes by the archive's directory, because file-type gives up when a large picture comes before the list of parts. */
async function isOfficeXml(path: string, mimeType: string): Promise<boolean> {
  const archive = await openZip(path);
  for await (const part of archive.eachEntry()) {
    if (archive.entryCount > MOST_PARTS) break;
    if (part.fileName !== '[Content_Types].xml' || part.uncompressedSize > MOST_LISTING_BYTES) continue;
    const listing = await text(await archive.openReadStreamPromise(part));
    return listing.includes(`${mimeType}.main+xml`) && !/macroEnabled\.main/i.test(listing);
  }
  return false;
}

async function hasSignatureOf(path: string, extension: FileExtension): Promise<boolean> {
  const detected = await fileTypeFromFile(path);
  return detected !== undefined && (RECOGNISED_AS[extension] ?? [extension]).includes(detected.ext);
}

export function contentMatches(path: string, extension: FileExtension): Promise<boolean> {
  if (extension === 'txt' || extension === 'csv') return isPlainText(path);
  const check = ['docx', 'xlsx', 'pptx'].includes(extension)
    ? isOfficeXml(path, FILE_TYPES[extension])
    : hasSignatureOf(path, extension);
  // The libraries throw on a damaged archive, which counts as a mismatch.
  return check.catch(() => false);
}
