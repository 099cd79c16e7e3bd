import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface SavedContent {
  storagePath: string;
  sizeBytes: number;
  sha256: string;
}

export interface FileStore {
  save(content: Readable): Promise<SavedContent>;
  locate(storagePath: string): string;
  remove(storagePath: string): Promise<void>;
}

export function folderStore(folder: string): FileStore {
  const locate = (storagePath: string) => join(folder, storagePath);
  const remove = (storagePath: string) => rm(locate(storagePath), { force: true });

  async function save(content: Readable): Promise<SavedContent> {
    const name = randomUUID();
    const storagePath = `${name.slice(0, 2)}/${name}`;
    const hash = createHash('sha256');
    async function* hashed(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
    }

    await mkdir(dirname(locate(storagePath)), { recursive: true, mode: 0o700 });
    const target = createWriteStream(locate(storagePath), { flags: 'wx', mode: 0o600, flush: true });
    // Otherwise content that fails at once would be cleared away before its file appears.
    await once(target, 'open');
    try {
      await pipeline(content, hashed, target);
    } catch (failure) {
      await remove(storagePath);
      throw failure;
    }
    return { storagePath, sizeBytes: target.bytesWritten, sha256: hash.digest('hex') };
  }

  return { save, locate, remove };
}
