import { fromBufferPromise as openArchive } from 'yauzl';
import { unreadable } from './unreadable';

const MOST_ENTRIES = 1000;
const MOST_UNPACKED_BYTES = 50 * 1024 * 1024;

const DECLARATION = /<!(DOCTYPE|ENTITY)/;
const DECLARATION_LENGTH = '<!DOCTYPE'.length;

/**
 * Unpacks a workbook without keeping it, before anything else reads it. The stated sizes can be added up,
 * because yauzl fails as soon as an entry gives more bytes than it states.
 */
export async function checkArchive(bytes: Buffer): Promise<void> {
  const archive = await openArchive(bytes, { validateEntrySizes: true });
  if (archive.entryCount > MOST_ENTRIES) throw unreadable('file_too_large', 'A workbook can have at most 1,000 parts');

  let unpacked = 0;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MOST_UNPACKED_BYTES)
      throw unreadable('file_too_large', 'A workbook can be at most 50 MB when unpacked, so save this one as CSV');

    let text = '';
    for await (const chunk of (await archive.openReadStreamPromise(entry)).setEncoding('latin1')) {
      text = text.slice(-DECLARATION_LENGTH) + String(chunk);
      if (/\.(xml|rels)$/i.test(entry.fileName) && DECLARATION.test(text))
        throw unreadable('invalid', 'A workbook may not declare XML entities');
    }
  }
}
