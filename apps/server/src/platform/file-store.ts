import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, readdir, rm, rmdir, statfs } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Instant } from '@countersign/core';
import { outageBehind } from './outages';

export interface SavedContent {
  storagePath: string;
  sizeBytes: number;
  sha256: string;
}

export interface FileStore {
  /** The content stays unconfirmed until it has a record, which is how the leftovers of a crash are found. */
  save(content: Readable): Promise<SavedContent>;
  /** Never fails: what it misses is confirmed by the next sweep. */
  confirm(storagePath: string): Promise<void>;
  /**
   * Confirms the content once `recording` has saved its record. If the database went away, the record may or may not
   * exist, so `remove` then leaves the content for the sweep to decide.
   */
  confirmAfter<Result>(content: SavedContent | undefined, recording: Promise<Result>): Promise<Result>;
  unconfirmed(): Promise<{ storagePath: string; savedAt: Instant }[]>;
  locate(storagePath: string): string;
  remove(storagePath: string): Promise<void>;
  checkWritable(): Promise<void>;
  freeBytes(): Promise<number>;
}

/** A name ends in the time of saving. A shared folder's own clock may be far off, and make a new upload look abandoned. */
const TIME_DIGITS = 12;
const newName = () => randomUUID().slice(0, -TIME_DIGITS) + Date.now().toString(16).padStart(TIME_DIGITS, '0');
const savedAtOf = (name: string) => Number(`0x${name.slice(-TIME_DIGITS)}`);

const storagePathOf = (name: string) => `${name.slice(0, 2)}/${name}`;

const ignoring = (code: string) => (failure: unknown) => {
  if ((failure as NodeJS.ErrnoException).code !== code) throw failure;
  return undefined;
};

/** Makes no parent folders, so that a store whose disk is not mounted is not replaced by an empty one. */
const makeFolder = (path: string) => mkdir(path, { mode: 0o700 }).catch(ignoring('EEXIST'));

export function folderStore(folder: string): FileStore {
  // An empty folder in here marks the content of the same name as unconfirmed.
  const marks = join(folder, 'unconfirmed');
  const markOf = (storagePath: string) => join(marks, basename(storagePath));
  const inDoubt = new Set<string>();

  const locate = (storagePath: string) => join(folder, storagePath);
  const confirm = (storagePath: string) => rmdir(markOf(storagePath)).catch(() => undefined);

  async function remove(storagePath: string): Promise<void> {
    if (inDoubt.delete(storagePath)) return;
    await rm(locate(storagePath), { force: true });
    await rm(markOf(storagePath), { force: true, recursive: true });
  }

  async function write(storagePath: string, content: Readable): Promise<SavedContent> {
    const hash = createHash('sha256');
    async function* hashed(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
    }

    for (const path of [marks, markOf(storagePath), dirname(locate(storagePath))]) await makeFolder(path);
    const target = createWriteStream(locate(storagePath), { flags: 'wx', mode: 0o600, flush: true });
    // Otherwise content that fails at once would be cleared away before its file appears.
    await once(target, 'open');
    await pipeline(content, hashed, target);
    return { storagePath, sizeBytes: target.bytesWritten, sha256: hash.digest('hex') };
  }

  async function save(content: Readable): Promise<SavedContent> {
    const storagePath = storagePathOf(newName());
    try {
      return await write(storagePath, content);
    } catch (failure) {
      await remove(storagePath);
      throw failure;
    }
  }

  async function confirmAfter<Result>(content: SavedContent | undefined, recording: Promise<Result>) {
    if (!content) return recording;
    const result = await recording.catch((failure: unknown) => {
      // A database that went away may have committed first.
      if (outageBehind(failure) === 'database_unavailable') inDoubt.add(content.storagePath);
      throw failure;
    });
    await confirm(content.storagePath);
    return result;
  }

  async function unconfirmed() {
    const names = (await readdir(marks).catch(ignoring('ENOENT'))) ?? [];
    return names.map((name) => ({ storagePath: storagePathOf(name), savedAt: savedAtOf(name) }));
  }

  return {
    save,
    confirm,
    confirmAfter,
    unconfirmed,
    locate,
    remove,
    checkWritable: () => access(folder, constants.W_OK),
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
  };
}
