import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database } from '../../platform/database/database';
import type { Outline } from '../../platform/database/migrations/outline';
import { t } from '../../platform/english';
import type { Progress } from '../../platform/progress';
import { namedFiles } from './records';

/** A folder that is not there yet moves whole, which spares a call for each of its files. */
function moveInto(target: string, source: string): void {
  for (const entry of readdirSync(source, { withFileTypes: true })) {
    const [from, to] = [join(source, entry.name), join(target, entry.name)];
    if (entry.isDirectory() && existsSync(to)) moveInto(to, from);
    else renameSync(from, to);
  }
}

/** Files wait apart until all else has succeeded, since the store may be one that another database still uses. */
export function restoreStaging(filesFolder: string) {
  const folder = join(filesFolder, 'restoring');
  const unnamed = new Set<string>();
  const madeFolders = new Set<string>();

  function put(storagePath: string, content: Buffer): void {
    const path = join(folder, storagePath);
    if (!madeFolders.has(dirname(path))) mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    madeFolders.add(dirname(path));
    writeFileSync(path, content, { mode: 0o600 });
    unnamed.add(storagePath);
  }

  /** Leaves out those that no record names, which were deleted while the backup was being taken. */
  async function admit(db: Database, outline: Outline, progress: Progress): Promise<number> {
    const waiting = unnamed.size;
    if (waiting === 0) return 0;
    for await (const storagePaths of namedFiles(db, outline, (share) =>
      progress(t('backupArchive.progress.placingFiles'), share),
    ))
      for (const storagePath of storagePaths) unnamed.delete(storagePath);
    for (const storagePath of unnamed) rmSync(join(folder, storagePath));
    moveInto(filesFolder, folder);
    return waiting - unnamed.size;
  }

  return { folder, put, admit };
}
