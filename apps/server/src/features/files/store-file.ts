import {
  attachFile,
  checkPrivateFileCount,
  itemOf,
  onlyAudits,
  refuse,
  refuseAuditor,
  type StoredFile,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey } from '../../company/idempotency';
import type { Database } from '../../platform/database/database';
import { enforce, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { commitChange, openForChange, writeAs } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { findFile, lockPrivateFiles, saveFile, selectFiles } from '../../purchases/store/file-records';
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
    if (!requestId && onlyAudits(person)) enforce(refuseAuditor());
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
