import { execFile } from 'node:child_process';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { inBatches } from '../platform/database/batches';
import type { Database } from '../platform/database/database';
import type { Outline } from '../platform/database/migrations/outline';
import type { Progress } from '../platform/progress';
import { tablesWithFiles } from './format';

/** One wait for the whole disk, which Node has no call for. Flushing each file takes ten times as long. */
async function flushDiskOf(folder: string): Promise<void> {
  if (process.platform !== 'win32') await promisify(execFile)('sync', ['-f', folder]);
}

/** Files wait apart until all else has succeeded, since the store may be one that another database still uses. */
export function waitingRoom(filesFolder: string) {
  const folder = join(filesFolder, 'restoring');
  const waiting = new Set<string>();
  const madeFolders = new Set<string>();

  function placeIn(root: string, storagePath: string): string {
    const path = join(root, storagePath);
    if (!madeFolders.has(dirname(path))) mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    madeFolders.add(dirname(path));
    return path;
  }

  function put(storagePath: string, content: Buffer): void {
    writeFileSync(placeIn(folder, storagePath), content, { mode: 0o600 });
    waiting.add(storagePath);
  }

  /** Leaves behind those that were deleted while the backup was being taken. */
  async function admit(db: Database, outline: Outline, progress: Progress): Promise<number> {
    const atFirst = waiting.size;
    for (const [table, { key }] of tablesWithFiles(outline)) {
      for await (const rows of inBatches(db, table, key)) {
        const named = rows.map(({ storagePath }) => String(storagePath)).filter((each) => waiting.delete(each));
        for (const each of named) renameSync(join(folder, each), placeIn(filesFolder, each));
        progress('Putting files in place', 1 - waiting.size / (atFirst || 1));
      }
    }
    await flushDiskOf(filesFolder);
    return atFirst - waiting.size;
  }

  return { folder, put, admit };
}
