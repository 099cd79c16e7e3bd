import { deleteFile, type FileDeletion } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { found } from '../../platform/http/refused';
import { commitChange, openForGoodsIn, writeAs } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { findFile, lockPrivateFiles } from '../../purchases/store/file-records';
import { loadVisibleFile } from './file-access';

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
