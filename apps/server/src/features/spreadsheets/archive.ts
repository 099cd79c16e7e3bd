import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { checkUnpackedSize, type ImportKind } from '@countersign/core';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry } from 'yauzl';
import { enforce } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { unreadable } from './unreadable';

const MAX_ENTRIES = 1000;
const MAX_DEPTH = 50;

/** An XML element that has just ended. Names have no namespace prefix. */
export interface Element {
  name: string;
  parent: string | undefined;
  attributes: Partial<Record<string, string>>;
  text: string;
}

export interface Archive {
  /** Gives an XML part's elements, a few at a time. A part that is missing has none. */
  elements(path: string): AsyncGenerator<Element[]>;
  files: { name: string; bytes: () => Promise<Buffer> }[];
}

async function* elementsOf(chunks: AsyncIterable<string>): AsyncGenerator<Element[]> {
  const open: Element[] = [];
  const ended: Element[] = [];
  const parser = new SaxesParser({ xmlns: false, position: false });
  function addText(text: string) {
    const element = open.at(-1);
    if (element) element.text += text;
  }

  parser.on('doctype', () => {
    throw unreadable('invalid', msg('importFile.xmlEntities'));
  });
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name: name.slice(name.indexOf(':') + 1), parent: open.at(-1)?.name, attributes, text: '' };
    if (open.push(element) > MAX_DEPTH) parser.fail('nested too deeply');
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => ended.push(...open.splice(-1)));

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield ended.splice(0);
  }
  parser.close();
}

export async function openArchive(bytes: Buffer, kind: ImportKind): Promise<Archive> {
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: true });
  if (zip.entryCount > MAX_ENTRIES)
    throw unreadable('file_too_large', msg('importFile.tooManyParts', { max: MAX_ENTRIES }));

  const entries = new Map<string, Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    enforce(checkUnpackedSize(kind, unpacked));
    // A ZIP can lie about its sizes. Unpacking fails at the first byte beyond the stated size.
    await finished((await zip.openReadStreamPromise(entry)).resume()).catch(() => {
      throw unreadable('invalid', msg('importFile.damaged'));
    });
    entries.set(`/${entry.fileName.toLowerCase()}`, entry);
  }

  return {
    async *elements(path) {
      const entry = entries.get(path.toLowerCase());
      if (entry) yield* elementsOf((await zip.openReadStreamPromise(entry)).setEncoding('utf8'));
    },
    files: [...entries.values()].map((entry) => ({
      name: entry.fileName,
      bytes: async () => buffer(await zip.openReadStreamPromise(entry)),
    })),
  };
}
