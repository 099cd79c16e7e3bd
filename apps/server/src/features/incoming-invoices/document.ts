import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { checkMayRead, INCOMING_INVOICE_ROLES, isInScope, scopeOf, type StoredFile } from '@countersign/core';
import { create as attachmentNamed } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { enforce } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Reader } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { findFile } from '../../purchases/store/file-records';
import { loadAudience } from '../../purchases/store/routings';
import { inDocumentQueue } from '../documents/send-pdf';
import { sendStoredFile } from '../files/download';
import { readablePdf } from '../invoice-reading/readable-pdf';
import { entriesOf, loadInvoice, type StoredInvoice } from './stored-invoices';

const isXml = ({ mimeType }: StoredInvoice) => mimeType === 'application/xml';

/** The file as it came, or a PDF of it if it is XML. */
async function readableCopy({ fileStore, workers }: Services, invoice: StoredInvoice, reader: Reader) {
  const { name, mimeType, storagePath, addedAt } = invoice;
  const bytes = await readFile(fileStore.locate(storagePath));
  if (isXml(invoice)) return readablePdf(workers, { name, bytes }, addedAt, reader.language);
  return { filename: name, contentType: mimeType, content: bytes };
}

async function seesOneOfItsOrders(db: Database, { person, company }: Caller, id: string): Promise<boolean> {
  for (const { requestId } of await entriesOf(db, id))
    if (isInScope(scopeOf(person, company), await loadAudience(db, requestId))) return true;
  return false;
}

/** Once an invoice is recorded, everyone who sees its request can download it. */
export async function loadForDownload(db: Database, caller: Caller, id: string): Promise<StoredInvoice> {
  const refusal = checkMayRead(caller.person, INCOMING_INVOICE_ROLES);
  if (refusal && !(await seesOneOfItsOrders(db, caller, id))) enforce(refusal);
  return loadInvoice(db, id);
}

export async function sendReadable(
  services: Services,
  reply: FastifyReply,
  reader: Reader,
  invoice: StoredInvoice,
): Promise<void> {
  if (!isXml(invoice)) return sendStoredFile(reply, services.fileStore, invoice);
  const pdf = await inDocumentQueue(services, reply.request.call, (ownShare) =>
    readableCopy(ownShare, invoice, reader),
  );
  await reply.type(pdf.contentType).header('content-disposition', attachmentNamed(pdf.filename)).send(pdf.content);
}

/**
 * Stores a readable copy for `attach` to put on a request, and removes it again if that did not. It is a copy because the
 * original must stay when a request's file is deleted.
 */
export async function withAttachableCopy<Result>(
  services: Services,
  { person: owner, company }: Caller,
  invoice: StoredInvoice,
  attach: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const { db, fileStore, now } = services;
  // Everyone who sees the request reads this one copy.
  const { filename, contentType, content } = await readableCopy(services, invoice, company);
  const file: StoredFile = {
    ...(await fileStore.save(Readable.from([content]))),
    id: newId(),
    name: filename,
    mimeType: contentType,
    requestId: null,
    attachedTo: null,
    ownerId: owner.id,
    ownerName: owner.name,
    uploadedAt: now(),
    decidedOn: false,
    hidden: false,
  };
  const attaching = db.write(async () => ({ result: await attach(file), attached: await findFile(db, file.id) }));
  const { result, attached } = await fileStore.confirmAfter(file, attaching).catch(async (failure: unknown) => {
    await fileStore.remove(file.storagePath);
    throw failure;
  });
  if (!attached) await fileStore.remove(file.storagePath);
  return result;
}
