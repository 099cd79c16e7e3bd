import { filesSeenBy, ownDeliveryFiles, type StoredFile } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { found } from '../../platform/http/refused';
import { findFile } from '../../purchases/store/file-records';
import { loadForGoodsIn } from '../../purchases/store/load-purchase';

/** A file is seen by those who see its request, or by its owner alone while it has none. Receivers keep their own. */
export async function loadVisibleFile(db: Database, caller: Caller, id: string): Promise<StoredFile> {
  const file = found(await findFile(db, id));
  if (file.requestId === null) return found(file.ownerId === caller.person.id ? file : undefined);
  const request = await loadForGoodsIn(db, caller, file.requestId);
  const files = request.goodsOnly ? ownDeliveryFiles(request) : filesSeenBy(caller.person, request.purchase);
  return found(files.find((seen) => seen.id === id));
}
