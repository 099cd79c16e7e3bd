import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { t } from '../../platform/english';
import { reasonOf } from '../../platform/failure-reason';
import { OperatorError, usingSetting } from '../../platform/operator-error';

// A gzipped tar whose last entry is the hash of all before it, so that it shows when it was cut or repacked.

export interface ArchiveEntry {
  name: string;
  content: Buffer;
}

export type AddEntry = (name: string, content: Buffer | string) => Promise<void>;

const CHECKSUM = 'checksum';
const LARGEST_ENTRY_BYTES = 128 * 1024 * 1024;
const CHUNK_BYTES = 1024 * 1024;

const cover = (hash: Hash, { name, content }: ArchiveEntry) =>
  hash.update(`${name} ${content.length}\n`).update(content);

/** Gathers small chunks into large parts, since compressing each part costs a trip to another thread. */
async function* inParts(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let [part, filled] = [Buffer.allocUnsafe(CHUNK_BYTES), 0];
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(part, filled, taken);
      taken += copied;
      if ((filled += copied) < CHUNK_BYTES) continue;
      yield part;
      [part, filled] = [Buffer.allocUnsafe(CHUNK_BYTES), 0];
    }
  }
  yield part.subarray(0, filled);
}

/** Gzipped parts in a row are one gzip file, so several can be compressed at once. */
const compressed = (part: Buffer) => promisify(gzip)(part, { level: 1, chunkSize: CHUNK_BYTES / 4 });

export async function writeArchive<Result>(path: string, fill: (add: AddEntry) => Promise<Result>): Promise<Result> {
  const tar = pack();
  const hash = createHash('sha256');
  const add: AddEntry = (name, given) =>
    new Promise((added, failed) => {
      const content = typeof given === 'string' ? Buffer.from(given) : given;
      if (content.length > LARGEST_ENTRY_BYTES) throw new Error(t('backupArchive.fileTooLarge', { name }));
      cover(hash, { name, content });
      tar.entry({ name, mode: 0o600 }, content, (error) => (error ? failed(error) : added())).on('error', failed);
    });

  async function fillAndEnd(): Promise<Result> {
    try {
      const result = await fill(add);
      await add(CHECKSUM, hash.copy().digest('hex'));
      tar.finalize();
      return result;
    } catch (failure) {
      tar.destroy(failure as Error);
      throw failure;
    }
  }

  const file = createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true });
  const writing = pipeline(Readable.from(inParts(tar)).map(compressed, { concurrency: 3 }), file);
  const filling = fillAndEnd();
  await Promise.allSettled([writing, filling]);
  // When the disk fails, the stream knows why, and whoever was filling it does not.
  await writing;
  return filling;
}

export const damaged = (path: string, reason: string) =>
  new OperatorError(t('backupArchive.damaged', { path, reason }));

/** Only an archive that is read to its end without a throw is whole. */
export async function* readArchive(path: string, onProgress: (share: number) => void): AsyncGenerator<ArchiveEntry> {
  const { size } = await usingSetting(path, () => stat(path));
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  const tar = extract();
  const hash = createHash('sha256');
  const reading = pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), tar);
  void Promise.allSettled([reading]);

  let whole = false;
  try {
    for await (const stream of tar) {
      const { name, size: length = 0 } = stream.header;
      if (length > LARGEST_ENTRY_BYTES) throw new Error(t('backupArchive.damage.entryTooLarge'));
      const content = Buffer.alloc(length);
      let filled = 0;
      for await (const chunk of stream as AsyncIterable<Buffer>) filled += chunk.copy(content, filled);

      whole = name === CHECKSUM && content.toString() === hash.copy().digest('hex');
      cover(hash, { name, content });
      onProgress(file.bytesRead / size);
      if (name !== CHECKSUM) yield { name, content };
    }
    await reading;
  } catch (failure) {
    if (failure instanceof Error && 'syscall' in failure) throw failure;
    throw damaged(path, reasonOf(failure));
  }
  if (!whole) throw damaged(path, t('backupArchive.damage.checksum'));
}
