import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { inBatches } from '../platform/database/batches';
import type { Database } from '../platform/database/database';
import type { Outline } from '../platform/database/migrations/outline';
import type { Progress } from '../platform/progress';
import { tablesWithFiles } from './format';

async function flush(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Files wait apart until all else has succeeded, since the store may be one that another database still uses. */
export function waitingRoom(filesFolder: string) {
  const folder = join(filesFolder, 'restoring');
  const waiting = new Set<string>();

  function placeIn(root: string, storagePath: string): string {
    const path = join(root, storagePath);
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    return path;
  }

  function put(storagePath: string, content: Buffer): void {
    writeFileSync(placeIn(folder, storagePath), content, { mode: 0o600 });
    waiting.add(storagePath);
  }

  function move(storagePath: string): string {
    const path = placeIn(filesFolder, storagePath);
    renameSync(join(folder, storagePath), path);
    return path;
  }

  /** Leaves behind those that were deleted while the backup was being taken. */
  async function admit(db: Database, outline: Outline, progress: Progress): Promise<number> {
    const atFirst = waiting.size;
    for (const [table, { key }] of tablesWithFiles(outline)) {
      for await (const rows of inBatches(db, table, key)) {
        const named = rows.map(({ storagePath }) => String(storagePath)).filter((each) => waiting.delete(each));
        // Flushed together, they share their waits for the disk.
        await Promise.all(named.map(move).map(flush));
        progress('Putting files in place', 1 - waiting.size / (atFirst || 1));
      }
    }
    return atFirst - waiting.size;
  }

  return { folder, put, admit };
}
