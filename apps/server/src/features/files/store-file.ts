import {
  attachFile,
  checkPrivateFileCount,
  deleteFile,
  filesSeenBy,
  itemOf,
  ownDeliveryFiles,
  refuse,
  type FileDeletion,
  type StoredFile,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey } from '../../company/idempotency';
import type { Database } from '../../platform/database/database';
import { enforce, found, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { commitChange, openForChange, openForGoodsIn, writeAs } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { findFile, lockPrivateFiles, saveFile, selectFiles } from '../../purchases/store/file-records';
import { loadForGoodsIn } from '../../purchases/store/load-purchase';
import { checkRoomFor } from './daily-limit';
import type { Upload } from './upload';

async function earlierUpload(db: Database, id: string): Promise<StoredFile> {
  const file = await findFile(db, id);
  if (!file || file.hidden) throw new Refused(refuse('not_found', { message: msg('upload.deletedSince') }));
  return file;
}

function recordUpload(
  services: Services,
  asked: Caller,
  { requestId, ...upload }: Upload,
  key?: string,
): Promise<StoredFile> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const { person, company } = caller;
    const id = newId();
    const operation = `upload ${upload.sha256} to ${requestId ?? 'no request'}`;
    const earlierId = await claimKey(db, caller, { key, operation }, id);
    if (earlierId) return earlierUpload(db, earlierId);

    const file: StoredFile = {
      ...upload,
      id,
      requestId: null,
      attachedTo: null,
      ownerId: person.id,
      ownerName: person.name,
      uploadedAt: company.now,
      decidedOn: false,
      hidden: false,
    };
    // The request is locked before the person's files, as in every action.
    const request = requestId && (await openForChange(db, caller, requestId));
    await lockPrivateFiles(db, person);
    enforce(await checkRoomFor(db, caller, file.sizeBytes));
    if (request) {
      const { purchase } = await commitChange(services, request, attachFile(request, file));
      return itemOf(purchase.files, file.id);
    }
    const kept = await selectFiles(db).where('files.requestSeq', 'is', null).where('ownerId', '=', person.id).execute();
    enforce(checkPrivateFileCount(kept.length + 1));
    await saveFile(db, null, file);
    return file;
  });
}

/** A repeat with the same key gives the file of the first try. */
export async function keepUpload(services: Services, asked: Caller, upload: Upload, key?: string): Promise<StoredFile> {
  const file = await services.fileStore.confirmAfter(upload, recordUpload(services, asked, upload, key));
  if (file.storagePath !== upload.storagePath) await services.fileStore.remove(upload.storagePath);
  return file;
}

/** A file is seen by those who see its request, or by its owner alone while it has none. Receivers keep their own. */
export async function loadVisibleFile(db: Database, caller: Caller, id: string): Promise<StoredFile> {
  const file = found(await findFile(db, id));
  if (file.requestId === null) return found(file.ownerId === caller.person.id ? file : undefined);
  const request = await loadForGoodsIn(db, caller, file.requestId);
  const files = request.goodsOnly ? ownDeliveryFiles(request) : filesSeenBy(caller.person, request.purchase);
  return found(files.find((seen) => seen.id === id));
}

export async function removeFile(
  services: Services,
  asked: Caller,
  id: string,
  { onlyPrivate }: FileDeletion = {},
): Promise<void> {
  const { db, fileStore } = services;
  // Otherwise the record would go, and leave its content behind for good.
  await fileStore.checkWritable();
  const { storagePath } = await writeAs(services, asked, async (caller) => {
    const file = await loadVisibleFile(db, caller, id);
    if (file.requestId && !onlyPrivate) {
      const request = await openForGoodsIn(db, caller, file.requestId);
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
