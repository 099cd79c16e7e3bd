import { subtle } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  allowedExtension,
  FILE_TYPES,
  fold,
  invoiceDigitsKey,
  orderNumbersOf,
  shortened,
  type AddedInvoice,
  type AddedInvoices,
  type Named,
} from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { CompanySnapshot } from '../../company/snapshot';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/tables';
import { inTurns } from '../../platform/event-loop-turns';
import { found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { translatorFor, type Reader } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import type { Services } from '../../purchases/services';
import type { FileType, IncomingDocument, Reading } from '../invoice-reading/documents';
import { readDocuments } from '../invoice-reading/read-documents';
import { findByContent, type StoredInvoice } from './stored-invoices';
import { viewOf, viewOfFile } from './view';

type ReadDocument = Extract<IncomingDocument, Reading>;

interface Options extends Reader {
  company: CompanySnapshot;
  /** A person or an API key. Left out for the command line. */
  by?: Named;
  dryRun?: boolean;
  /** The order that a person says the invoices are for. */
  orderNumber?: string;
  /** Nothing is matched, so the answer tells nothing of the company's orders or of an earlier upload. */
  readingsOnly?: boolean;
}

const LONGEST_TEXT = 200;

const tidy = (text: string | null) =>
  shortened((text ?? '').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').trim(), LONGEST_TEXT);

/** A download is saved under this name, so it leads into no other folder, and its extension fits its content. */
function fileNameOf(given: string, { extension, mimeType }: FileType, company: Reader): string {
  const name = tidy(given).replace(/[/\\]/g, '_') || translatorFor(company)('incomingInvoice.unnamed');
  const stated = allowedExtension(name);
  const fits = stated ? FILE_TYPES[stated] === mimeType : name.toLowerCase().endsWith(`.${extension}`);
  return fits ? name : `${name}.${extension}`;
}

function toRow({ read, embeddedProblem, ...columns }: StoredInvoice, by: Named | undefined): Row<'incomingInvoices'> {
  const { lines, ...header } = read;
  const words = [
    columns.name,
    read.invoiceNumber,
    read.sellerName ?? read.mentions.names[0] ?? '',
    columns.orderNumbers,
  ];
  return {
    ...columns,
    addedById: by?.id ?? null,
    search: words.map((word) => fold(tidy(word))).join('\n'),
    reading: JSON.stringify({ read: header, embeddedProblem }),
    lineCount: lines.length,
    lines: JSON.stringify(lines),
  };
}

const insertUnlessKnown = prepared((query, row: Given<Row<'incomingInvoices'>>) =>
  query
    .insertInto('incomingInvoices')
    .values(row)
    .onConflict((conflict) => conflict.column('sha256').doNothing())
    .returning('id'),
);

/** Takes in the files of one call or command. Each invoice is saved by itself, so sending a file again finishes its batch. */
export class InvoiceIntake {
  readonly problems: { name: string; problem: Message }[] = [];
  /** By the hash of their content. */
  private readonly invoices = new Map<string, StoredInvoice>();
  private readonly counts = { added: 0, repeated: 0 };

  constructor(
    private readonly services: Services,
    private readonly options: Options,
  ) {}

  async add(file: NamedFile): Promise<void> {
    for await (const document of inTurns(readDocuments(this.services.workers, file))) {
      if ('problem' in document) this.problems.push(document);
      else await this.keep(document);
    }
  }

  private async keep(document: ReadDocument): Promise<void> {
    const { bytes } = document.original;
    const sha256 = Buffer.from(await subtle.digest('SHA-256', new Uint8Array(bytes))).toString('hex');
    const { dryRun, orderNumber, readingsOnly } = this.options;
    const known = this.invoices.get(sha256) ?? (await this.findStored(sha256));
    const fresh = this.describe(document, sha256);
    const kept = known ?? (dryRun ? fresh : await this.save(fresh, bytes));
    this.counts[kept.id === fresh.id ? 'added' : 'repeated']++;
    const shown = { ...kept, read: fresh.read, ...(dryRun && orderNumber && { orderNumber }) };
    this.invoices.set(sha256, readingsOnly ? { ...fresh, id: kept.id } : shown);
  }

  /** A dry run checks a file that is recorded or dismissed as if it were new. One that is waiting is no duplicate of itself. */
  private async findStored(sha256: string): Promise<StoredInvoice | undefined> {
    const { dryRun, readingsOnly } = this.options;
    const stored = await findByContent(this.services.db, sha256);
    return dryRun && (readingsOnly === true || stored?.status !== 'open') ? undefined : stored;
  }

  private describe({ name, original, ...reading }: ReadDocument, sha256: string): StoredInvoice {
    const { by, orderNumber } = this.options;
    const { invoiceNumber } = reading.read;
    const orderNumbers = orderNumbersOf(reading.read);
    return {
      ...reading,
      id: newId(),
      status: 'open',
      name: fileNameOf(name, original, this.options.company),
      mimeType: original.mimeType,
      sizeBytes: original.bytes.length,
      sha256,
      storagePath: '',
      addedAt: this.services.now(),
      addedBy: by?.name ?? null,
      digitsKey: invoiceNumber === null ? null : invoiceDigitsKey(tidy(invoiceNumber)),
      orderNumber: orderNumber ?? orderNumbers[0] ?? null,
      orderNumbers: orderNumbers.join(' '),
      startedRequestId: null,
      closedAt: null,
      closedBy: null,
      comment: null,
    };
  }

  /** If someone adds the same file at the same moment, gives theirs. */
  private async save(fresh: StoredInvoice, bytes: Buffer): Promise<StoredInvoice> {
    const { db, fileStore } = this.services;
    const invoice = { ...fresh, ...(await fileStore.save(Readable.from([bytes]))) };
    const row = toRow(invoice, this.options.by);
    let isNew = false;
    try {
      isNew =
        (
          await fileStore.confirmAfter(
            invoice,
            db.write(() => insertUnlessKnown(db, row)),
          )
        ).length > 0;
    } finally {
      if (!isNew) await fileStore.remove(invoice.storagePath);
    }
    return isNew ? invoice : found(await findByContent(db, invoice.sha256));
  }

  async result(): Promise<AddedInvoices> {
    const { dryRun, readingsOnly } = this.options;
    const t = translatorFor(this.options);
    const invoices = [...this.invoices.values()];
    const items: AddedInvoice[] = [];
    for await (const invoice of inTurns(invoices)) {
      const item: AddedInvoice = readingsOnly
        ? { ...viewOfFile(invoice), status: 'received' }
        : await viewOf(this.services.db, this.options, invoice, { unsaved: dryRun ? invoices : [] });
      items.push(dryRun ? { ...item, id: null } : item);
    }
    const problems = this.problems.map(({ name, problem }) => ({ name, message: t(problem) }));
    return { items, ...this.counts, problems };
  }
}
