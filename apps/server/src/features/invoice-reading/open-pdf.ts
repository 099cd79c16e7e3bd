import type { TextItem } from '@countersign/core/invoice-text';
import { getResolvedPDFJS } from 'unpdf';
import { msg } from '../../platform/messages';
import { Unreadable } from './unreadable';

/** An invoice's number and date are at its start, and its total there or at its end. */
const FIRST_PAGES = 4;
const LAST_PAGES = 2;

interface Attachment {
  filename: string;
  content: Uint8Array | null;
}

export interface Pdf {
  attachments(): Promise<Attachment[]>;
  /** The items of the first and last pages, page by page. */
  text(): Promise<TextItem[][]>;
}

/** As it loads, pdf.js prints advice that is not meant for unpdf's build. No option is read early enough to stop that. */
async function loadQuietly() {
  const { log } = console;
  console.log = () => undefined;
  try {
    return await getResolvedPDFJS();
  } finally {
    console.log = log;
  }
}

const { getDocument, Util } = await loadQuietly();

type Document = Awaited<ReturnType<typeof getDocument>['promise']>;
type Matrix = [number, number, number, number, number, number];

async function textOfPage(document: Document, number: number): Promise<TextItem[]> {
  const page = await document.getPage(number);
  const shown = page.getViewport({ scale: 1 }).transform;
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [across, down, , , x, y] = Util.transform(shown, item.transform) as Matrix;
    return { text: item.str, x, y, width: item.width, height: item.height, upright: Math.abs(down) < across / 10 };
  });
}

async function textOf(document: Document): Promise<TextItem[][]> {
  const pages = [];
  for (let number = 1; number <= document.numPages; number++)
    if (number <= FIRST_PAGES || number > document.numPages - LAST_PAGES)
      pages.push(await textOfPage(document, number));
  return pages;
}

async function attachmentsOf(document: Document): Promise<Attachment[]> {
  return Object.values(((await document.getAttachments()) ?? {}) as Record<string, Attachment>);
}

function refuse(failure: unknown): never {
  const { name, message } = failure as Error;
  if (name === 'PasswordException' || /encryption|crypto/i.test(message))
    throw new Unreadable(msg('invoiceFile.pdf.encrypted'));
  throw new Unreadable(msg(/call stack/i.test(message) ? 'invoiceFile.pdf.tooDeep' : 'invoiceFile.pdf.damaged'));
}

export async function withPdf<Result>(bytes: Uint8Array, read: (pdf: Pdf) => Promise<Result>): Promise<Result> {
  // pdf.js empties the array that it is given, so it gets a copy.
  const loading = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    useSystemFonts: true,
    verbosity: 0,
  });
  try {
    const document = await loading.promise.catch(refuse);
    return await read({
      attachments: () => attachmentsOf(document).catch(refuse),
      text: () => textOf(document).catch(refuse),
    });
  } finally {
    await loading.destroy();
  }
}
