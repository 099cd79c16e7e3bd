import { isUtf8 } from 'node:buffer';
import { crc32 } from 'node:zlib';
import { allowedExtension, MAX_FILE_BYTES } from '@countersign/core';
import { fromBufferPromise, getFileNameLowLevel, type Entry, type ZipFile } from 'yauzl';
import { msg } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import { MEGABYTE, tooLarge, Unreadable } from './unreadable';

const MAX_ENTRIES = 5000;
const MAX_UNPACKED_MEGABYTES = 250;
const LONGEST_NAME = 200;

/** Folders, and what macOS and Windows put into them unasked. */
const NO_DOCUMENT = /\/$|(^|\/)(__MACOSX\/|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

/** An archive starts with a file, or with its own end if it is empty. */
const SIGNATURES = ['504b0304', '504b0506'];

/** Office documents are ZIPs too, and only their names tell that without opening them. */
export const isZip = ({ name, bytes }: NamedFile) =>
  SIGNATURES.includes(bytes.toString('hex', 0, 4)) && !allowedExtension(name);

function pathOf({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  // macOS writes names in UTF-8 without setting the flag that says so.
  const flags = isUtf8(fileNameRaw) ? 0x800 : generalPurposeBitFlag;
  return getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
}

/** A long name keeps its end, where the extension is. */
function nameOf(entry: Entry): string {
  const name = (pathOf(entry).split('/').at(-1) ?? '').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').normalize();
  return Array.from(name).slice(-LONGEST_NAME).join('');
}

async function entriesOf(bytes: Buffer) {
  // Otherwise one name such as `../a.pdf` would fail the whole archive. No name is ever used as a path.
  const zip = await fromBufferPromise(bytes, { decodeStrings: false, validateEntrySizes: true });
  if (zip.entryCount > MAX_ENTRIES) throw new Unreadable(msg('invoiceFile.zip.tooManyFiles', { max: MAX_ENTRIES }));
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) if (!NO_DOCUMENT.test(pathOf(entry))) entries.push(entry);
  return { zip, entries };
}

/** zlib works in threads of its own. A ZIP can lie about its sizes, and yauzl stops at the first byte too many. */
async function unpack(zip: ZipFile, entry: Entry): Promise<Buffer> {
  if (entry.isEncrypted()) throw new Unreadable(msg('invoiceFile.zip.encrypted'));
  if (!entry.canDecodeFileData()) throw new Unreadable(msg('invoiceFile.zip.otherMethod'));
  if (entry.uncompressedSize > MAX_FILE_BYTES) throw tooLarge();
  const bytes = await zip
    .openReadStreamPromise(entry)
    .then(async (stream) => Buffer.concat((await stream.toArray()) as Buffer[]))
    .catch(() => undefined);
  if (!bytes || crc32(bytes) !== entry.crc32) throw new Unreadable(msg('invoiceFile.zip.damagedFile'));
  if (isZip({ name: nameOf(entry), bytes })) throw new Unreadable(msg('invoiceFile.zip.nested'));
  return bytes;
}

/** Each file is unpacked only when it is asked for. */
export async function filesInZip(bytes: Buffer) {
  const { zip, entries } = await entriesOf(bytes).catch((failure: unknown) => {
    throw failure instanceof Unreadable ? failure : new Unreadable(msg('invoiceFile.zip.damaged'));
  });
  if (entries.length === 0) throw new Unreadable(msg('invoiceFile.zip.empty'));

  const sizes = entries.map(({ uncompressedSize }) => uncompressedSize).filter((size) => size <= MAX_FILE_BYTES);
  if (sizes.reduce((sum, size) => sum + size, 0) > MAX_UNPACKED_MEGABYTES * MEGABYTE)
    throw new Unreadable(msg('invoiceFile.zip.tooLarge', { megabytes: MAX_UNPACKED_MEGABYTES }));

  return entries.map((entry) => ({ name: nameOf(entry), unpack: () => unpack(zip, entry) }));
}
