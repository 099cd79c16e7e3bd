import { submit, yearOf, type RequestDetail, type RequestInput, type Submission } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { lookUpCostCentre } from '../../company/cost-centres';
import { claimKey } from '../../company/idempotency';
import { loadSuppliers } from '../../company/suppliers';
import { accepted } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { actingAs, type LoadedRequest, type Services } from '../services';
import { claimFiles } from '../store/file-records';
import { loadVisible } from '../store/load-purchase';
import { nextNumber } from '../store/request-counter';
import { insertPurchase } from '../store/save-purchase';
import { react } from './run-reactions';
import { detailOf, writeAs } from './transactions';

/** Inside a transaction: submits a request of which `person` is the requester. */
export async function saveNewRequest(
  services: Services,
  { person, company }: Pick<Caller, 'person' | 'company'>,
  input: RequestInput,
  submission: Omit<Submission, 'number' | 'content'>,
): Promise<LoadedRequest> {
  const { db } = services;
  const suppliers = await loadSuppliers(db, input.suggestedSupplierId ? [input.suggestedSupplierId] : []);
  const data = { ...company, requester: person, suppliers, storedTasks: [], newId };
  const content = { ...input, costCentres: await lookUpCostCentre(db, input.costCentre) };
  const number = await nextNumber(db, yearOf(company.today));
  const { purchase, event } = accepted(submit(data, { ...submission, number, content }));

  const seq = await insertPurchase(db, purchase);
  await react(services, { seq, data, purchase, event, before: [] });
  return { seq, data, purchase };
}

export function submitRequest(
  services: Services,
  signedIn: Caller,
  input: RequestInput,
  key?: string,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, signedIn, async (caller) => {
    const { person } = caller;
    const id = newId();
    const earlierId = await claimKey(db, caller, { key, operation: 'submit' }, id);
    if (earlierId) return detailOf(services, await loadVisible(db, caller, earlierId));

    const attachments = await claimFiles(db, person, input.fileIds);
    const saved = await saveNewRequest(services, caller, input, { id, attachments });
    return detailOf(services, { ...saved, ...actingAs(caller) });
  });
}
