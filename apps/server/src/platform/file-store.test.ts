import { mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { folderStore } from './file-store';

test('an upload is dated by the server’s clock, whatever the folder’s says', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const store = folderStore(folder);
  const before = Date.now();
  const { storagePath } = await store.save(Readable.from(['%PDF-']));
  await utimes(join(folder, 'unconfirmed', basename(storagePath)), 0, 0);

  const [{ savedAt }] = await store.unconfirmed();
  expect(savedAt).toBeGreaterThanOrEqual(before);
  expect(savedAt).toBeLessThanOrEqual(Date.now());
});
