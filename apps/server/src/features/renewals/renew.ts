import { perform, type RequestDetail, type RequestInput } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey } from '../../company/idempotency';
import { COMPANY_LOCK } from '../../company/snapshot';
import { newId } from '../../platform/ids';
import { saveNewRequest } from '../../purchases/actions/save-new-request';
import { commitChange, detailOf, openForChange, writeAs } from '../../purchases/actions/transactions';
import { actingAs, type Services } from '../../purchases/services';
import { claimFiles } from '../../purchases/store/file-records';
import { loadVisible } from '../../purchases/store/load-purchase';

/**
 * Submits the request for the next term and marks the old one as renewed, or does neither. It takes no version, since
 * the new request may have been a draft for days.
 */
export function renewRequest(
  services: Services,
  signedIn: Caller,
  requestId: string,
  input: RequestInput,
  key: string | undefined,
): Promise<RequestDetail> {
  const { db } = services;
  async function work(caller: Caller) {
    const id = newId();
    const earlierId = await claimKey(db, caller, { key, operation: 'submit' }, id);
    if (earlierId) return detailOf(services, await loadVisible(db, caller, earlierId));

    const old = await openForChange(db, caller, requestId);
    const { number, version } = old.purchase;
    const attachments = await claimFiles(db, caller.person, input.fileIds);
    const renewal = await saveNewRequest(services, caller, input, {
      id,
      attachments,
      renewalOf: { id: requestId, number },
    });
    await commitChange(services, old, perform(old, { name: 'renew', input: renewal.purchase, version }));
    return detailOf(services, { ...renewal, ...actingAs(caller) });
  }
  // It writes to two requests, so it runs alone.
  return db.write(() => db.lock(COMPANY_LOCK).then(() => writeAs(services, signedIn, work)));
}
