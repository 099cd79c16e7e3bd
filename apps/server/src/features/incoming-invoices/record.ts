import {
  checkIncomingInvoice,
  checkRequestFileCount,
  invalid,
  InvoiceInput,
  invoiceValuesOf,
  isApproved,
  isClosed,
  isReadyToRecord,
  recordingCurrency,
  refuse,
  statedRatesOf,
  totalMinor,
  withOverrides,
  type Day,
  type InvoiceContext,
  type Purchase,
  type RecordedReady,
  type RecordIncomingInput,
  type RecordReadyInput,
  type RequestDetail,
  type StoredFile,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Once } from '../../company/idempotency';
import type { Database } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { inTurns } from '../../platform/event-loop-turns';
import { enforce, Refused } from '../../platform/http/refused';
import { msg, translatorFor } from '../../platform/messages';
import { act } from '../../purchases/actions/run-action';
import type { RequestWithActor, Services } from '../../purchases/services';
import { similarInvoices } from '../invoices/find-similar-invoices';
import { closedNow } from './change-status';
import { withAttachableCopy } from './document';
import { lookUpContext } from './look-up';
import { checkOpen, entriesOf, loadInvoice, lockInvoice, updateInvoice, type StoredInvoice } from './stored-invoices';

function inputFor(context: InvoiceContext, overrides: Partial<InvoiceInput>): InvoiceInput {
  const [currency, stated] = [recordingCurrency(context), context.read.currency];
  const values = withOverrides(invoiceValuesOf(context), overrides, currency);
  if (!values.invoiceAmount && stated && stated !== currency)
    enforce(invalid('invoiceAmount', msg('incomingInvoice.enterInCurrency', { stated, currency })));
  return InvoiceInput.parse(values);
}

/** A request that was started from the invoice has its document already. One that is full goes without. */
function takesDocument({ files }: Purchase, document: StoredFile, { fileIds = [] }: InvoiceInput): boolean {
  const shown = files.filter(({ hidden }) => !hidden);
  const hasIt = shown.some(({ sha256, attachedTo }) => sha256 === document.sha256 && !attachedTo);
  return !hasIt && !checkRequestFileCount(shown.length + fileIds.length + 1);
}

/** An invoice for several orders stays open until its shares come to its total. */
async function noteEntry(
  db: Database,
  caller: Caller,
  invoice: StoredInvoice,
  request: RequestWithActor,
  fileId: string,
) {
  const { id: invoiceId, sharedTotal } = only(request.purchase.invoices.slice(-1));
  const attached = request.purchase.files.some(({ id }) => id === fileId);
  await db.query
    .insertInto('incomingEntries')
    .values({ incomingId: invoice.id, requestSeq: request.seq, invoiceId, fileId: attached ? fileId : null })
    .execute();
  const recorded = totalMinor(await entriesOf(db, invoice.id));
  if (!sharedTotal || Math.abs(recorded) >= Math.abs(sharedTotal.minor))
    await updateInvoice(db, invoice, { status: 'recorded', ...closedNow(caller) });
}

/** Records it as a typed invoice would be, with what was read in place of the fields that the body leaves out. */
export async function recordIncoming(
  services: Services,
  caller: Caller,
  id: string,
  { requestId, version, ...overrides }: RecordIncomingInput,
  once: Once = { key: undefined, operation: '' },
  { evenIfClosed = false } = {},
): Promise<RequestDetail> {
  const { db } = services;
  const stored = await loadInvoice(db, id);
  const original = { id, name: stored.name, sha256: stored.sha256 };
  return withAttachableCopy(services, caller, stored, (document) =>
    act(services, caller, {
      ...once,
      requestId,
      body: { version, fileIds: overrides.fileIds },
      async intent(request) {
        const invoice = await lockInvoice(db, id);
        if (!evenIfClosed) enforce(checkOpen(invoice));
        if (!isApproved(request.purchase)) enforce(refuse('wrong_stage'));
        const context = await lookUpContext(db, request.data, invoice, { request });
        const input = inputFor(context, overrides);
        const clues = { statedRates: statedRatesOf(context), ofSupplier: context.lastCoding };
        return {
          name: 'record_invoice',
          input: { ...input, ...clues, original, similar: await similarInvoices(db, request, input.invoiceNumber) },
          newFiles: takesDocument(request.purchase, document, input) ? [document] : [],
        };
      },
      followUp: (request) => noteEntry(db, caller, stored, request, document.id),
    }),
  );
}

/** Gives the invoice's date. The order's version ties the check to the recording, so a change in between refuses it. */
async function recordIfReady(services: Services, caller: Caller, id: string, requestId: string): Promise<Day> {
  const invoice = await loadInvoice(services.db, id);
  enforce(checkOpen(invoice));
  const context = await lookUpContext(services.db, caller.company, invoice);
  const { findings, values } = checkIncomingInvoice(context);
  if (!isReadyToRecord({ ...invoice, findings }))
    enforce(refuse('not_routine', { message: findings[0]?.message ?? msg('incomingInvoice.onlyEInvoices') }));
  const purchase = context.order?.purchase;
  if (purchase?.id !== requestId)
    throw new Refused(refuse('not_routine', { message: msg('incomingInvoice.otherOrderNow') }));
  await recordIncoming(services, caller, id, { requestId, version: purchase.version });
  return values.issuedOn ?? caller.company.today;
}

/** Each is checked again just before its turn, against what the earlier ones have left of its order. */
export async function recordReady(services: Services, caller: Caller, { invoices }: RecordReadyInput) {
  const t = translatorFor(caller);
  const result: RecordedReady = { recorded: [], late: [], refused: [] };
  for await (const { id, requestId } of inTurns(invoices)) {
    try {
      const issuedOn = await recordIfReady(services, caller, id, requestId);
      result.recorded.push(id);
      if (isClosed(issuedOn, caller.company.closedThrough)) result.late.push(id);
    } catch (failure) {
      if (!(failure instanceof Refused)) throw failure;
      result.refused.push({ id, code: failure.refusal.code, detail: t(failure.refusal.message) });
    }
  }
  return result;
}
