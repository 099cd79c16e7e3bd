import { attachFile, checkPrivateFileCount, deleteFile, filesSeenBy, itemOf, type StoredFile } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { enforce, found } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { commitChange, openForChange, writeAs } from '../requests/changing';
import { loadVisible } from '../requests/loading';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import type { Upload } from './receiving';
import { findFile, lockPrivateFiles, saveFile, selectFiles } from './records';

function recordUpload(services: Services, asked: Caller, { requestId, ...upload }: Upload): Promise<StoredFile> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const { person, company } = caller;
    const file: StoredFile = {
      ...upload,
      id: newId(),
      requestId: null,
      attachedTo: null,
      ownerId: person.id,
      ownerName: person.name,
      uploadedAt: company.now,
      decidedOn: false,
      hidden: false,
    };
    if (requestId) {
      const request = await openForChange(db, caller, requestId);
      const { purchase } = await commitChange(services, request, attachFile(request, file));
      return itemOf(purchase.files, file.id);
    }
    await lockPrivateFiles(db, person);
    const kept = await selectFiles(db).where('files.requestSeq', 'is', null).where('ownerId', '=', person.id).execute();
    enforce(checkPrivateFileCount(kept.length + 1));
    await saveFile(db, null, file);
    return file;
  });
}

export function keepUpload(services: Services, asked: Caller, upload: Upload): Promise<StoredFile> {
  return services.fileStore.confirmAfter(upload, recordUpload(services, asked, upload));
}

/** A file is seen by those who see its request, or by its owner alone while it has none. */
export async function loadVisibleFile(db: Database, caller: Caller, id: string): Promise<StoredFile> {
  const file = found(await findFile(db, id));
  if (file.requestId === null) return found(file.ownerId === caller.person.id ? file : undefined);
  const { purchase } = await loadVisible(db, caller, file.requestId);
  return found(filesSeenBy(caller.person, purchase).find((seen) => seen.id === id));
}

export async function removeFile(services: Services, asked: Caller, id: string): Promise<void> {
  const { db, fileStore } = services;
  // Otherwise the record would go, and leave its content behind for good.
  await fileStore.checkWritable();
  const { storagePath } = await writeAs(services, asked, async (caller) => {
    const file = await loadVisibleFile(db, caller, id);
    if (file.requestId) {
      const request = await openForChange(db, caller, file.requestId);
      await commitChange(services, request, deleteFile(request, id));
    } else {
      await lockPrivateFiles(db, caller.person);
      found(
        await db.query
          .deleteFrom('files')
          .where('id', '=', id)
          .where('requestSeq', 'is', null)
          .returning('id')
          .executeTakeFirst(),
      );
    }
    return file;
  });
  // A hidden file keeps its record, and so its content.
  if (!(await findFile(db, id))) await fileStore.remove(storagePath);
}
