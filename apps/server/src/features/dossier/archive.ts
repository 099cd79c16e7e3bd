import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { dayIn, type RequestDetail, type StoredFile } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { translatorFor } from '../../platform/messages';
import type { ZipEntry } from '../../platform/zip-stream';
import type { Services } from '../../purchases/services';
import type { PdfFile } from '../documents/pdf-jobs';
import { toXlsx } from '../documents/send-table';
import { indexTable, problemReport, type IndexRow } from './archive-index';
import { folderNamer } from './entry-names';

export type ArchivedFile = Pick<
  StoredFile,
  'id' | 'name' | 'sizeBytes' | 'sha256' | 'storagePath' | 'uploadedAt' | 'ownerName' | 'hidden'
>;

export interface ArchivedRequest {
  request: RequestDetail;
  dossier: PdfFile;
  files: readonly ArchivedFile[];
}

const streamOf = (bytes: Uint8Array) => Readable.from([bytes], { objectMode: false });

/** Yields the file's entry unless it is missing, and returns what is wrong with it. */
export async function* checkedFile(
  { fileStore, log }: Services,
  file: Pick<StoredFile, 'id' | 'storagePath' | 'sha256' | 'uploadedAt'>,
  path: string,
): AsyncGenerator<ZipEntry, IndexRow['problem']> {
  const handle = await open(fileStore.locate(file.storagePath)).catch((err: unknown) => {
    log.error({ err, fileId: file.id }, 'A stored file could not be opened');
  });
  if (!handle) return 'missing';

  const hash = createHash('sha256');
  async function* hashed(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  const stored = handle.createReadStream();
  try {
    yield {
      path,
      content: Readable.from(hashed(stored), { objectMode: false }),
      modifiedAt: new Date(file.uploadedAt),
    };
  } finally {
    stored.destroy();
  }
  if (hash.digest('hex') === file.sha256) return undefined;
  log.error({ fileId: file.id }, 'A stored file differs from what was uploaded');
  return 'changed';
}

/** A folder for each request, and then the index, which can by then say what is wrong with a file. */
export async function* archiveEntries(
  services: Services,
  caller: Caller,
  requests: AsyncIterable<ArchivedRequest>,
): AsyncGenerator<ZipEntry> {
  const t = translatorFor(caller);
  const { now, timeZone } = caller.company;
  const modifiedAt = new Date(now);
  const rows: IndexRow[] = [];
  for await (const { request: detail, dossier, files } of requests) {
    const { number, title, status, total, supplier } = detail;
    const request = { number, title, status, total, supplier: supplier?.name };
    const nameInFolder = folderNamer();
    const pathOf = (name: string) => `${number}/${nameInFolder(name)}`;

    const dossierPath = pathOf(dossier.filename);
    const dossierHash = createHash('sha256').update(dossier.content).digest('hex');
    rows.push({ request, path: dossierPath, sizeBytes: dossier.content.length, sha256: dossierHash });
    yield { path: dossierPath, content: streamOf(dossier.content), modifiedAt };

    for (const stored of files) {
      const { name, hidden, ownerName, uploadedAt, sizeBytes, sha256 } = stored;
      const path = pathOf(name);
      const problem = yield* checkedFile(services, stored, path);
      const file = { name, hidden, ownerName, uploadedOn: dayIn(timeZone, uploadedAt) };
      rows.push({ request, path, sizeBytes, sha256, file, problem });
    }
  }

  const problems = problemReport(t, rows);
  if (problems)
    yield { path: `${t('dossierArchive.problemsName')}.txt`, content: streamOf(Buffer.from(problems)), modifiedAt };
  const index = indexTable(t, rows);
  yield { path: `${index.name}.xlsx`, content: await toXlsx(t, index), modifiedAt };
}
