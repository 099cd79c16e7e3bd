import type { Message } from '@countersign/messages';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { SaxesParser, type SaxesTagNS } from 'saxes';
import { Unreadable } from '../unreadable';
import type { PathNode } from './path-table';

const MAX_DEPTH = 100;

/** A declaration that can be read byte by byte is not in UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-16)([\w.:-]+)/i;

/** A byte order mark and white space may come before the first tag. In UTF-16, every other byte is 0. */
const XML_START = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff\0)?(\s\0?)*</;

export const isXml = (bytes: Uint8Array) => XML_START.test(Buffer.from(bytes.subarray(0, 1024)).toString('latin1'));

/** How much one kind of document may hold, and what to tell someone whose file cannot be read. */
export interface XmlRules {
  maxRecords: number;
  problems: {
    damaged: (line: number) => Message;
    encoding: (encoding: string) => Message;
    doctype: () => Message;
    tooDeep: (max: number) => Message;
    tooManyEntries: (max: number) => Message;
  };
}

interface Found {
  [name: string]: string | Found[] | undefined;
}

interface OpenElement {
  node: PathNode;
  /** Those that it lies in, from the outermost. */
  records: Found[];
  text: string;
}

function decode(bytes: Uint8Array, problems: XmlRules['problems']): string {
  const start = String.fromCharCode(...bytes.subarray(0, 200));
  const encoding = getBOMEncoding(bytes) ?? DECLARED_ENCODING.exec(start)?.[1] ?? 'UTF-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).trimStart();
  } catch {
    throw new Unreadable(problems.encoding(encoding));
  }
}

/**
 * Streams through a file and keeps only what a tree of paths names. `treeFor` is asked about each element until it gives
 * one. The result has the shape of that tree's table, or is undefined if there was none.
 */
export function collect(
  bytes: Uint8Array,
  { maxRecords, problems }: XmlRules,
  treeFor: (tag: SaxesTagNS, depth: number) => PathNode | undefined,
): unknown {
  const parser = new SaxesParser({ xmlns: true });
  /** An element that no path leads through is undefined. */
  const open: (OpenElement | undefined)[] = [];
  let found: Found | undefined;
  let recordCount = 0;

  function enter(node: PathNode, around: Found[] = []): OpenElement {
    if (!node.starts) return { node, records: around, text: '' };
    if (++recordCount > maxRecords) throw new Unreadable(problems.tooManyEntries(maxRecords));
    const { level, list, lists } = node.starts;
    const record: Found = Object.fromEntries(lists.map((name) => [name, []]));
    const siblings = around[level - 1]?.[list];
    if (Array.isArray(siblings)) siblings.push(record);
    found ??= record;
    return { node, records: [...around.slice(0, level), record], text: '' };
  }
  function addText(text: string) {
    const element = open.at(-1);
    if (element?.node.fields.length) element.text += text;
  }

  parser.on('error', () => {
    throw new Unreadable(problems.damaged(parser.line));
  });
  parser.on('doctype', () => {
    throw new Unreadable(problems.doctype());
  });
  parser.on('opentag', (tag) => {
    if (open.length === MAX_DEPTH) throw new Unreadable(problems.tooDeep(MAX_DEPTH));
    const parent = open.at(-1);
    const node = found ? parent?.node.children.get(tag.local) : treeFor(tag, open.length);
    open.push(node && enter(node, parent?.records));
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', ({ attributes }) => {
    const element = open.pop();
    if (!element) return;
    for (const { level, name, attribute } of element.node.fields) {
      const value = (attribute ? attributes[attribute]?.value : element.text)?.trim();
      const record = element.records[level];
      if (record && value) record[name] ??= value;
    }
  });

  parser.write(decode(bytes, problems)).close();
  return found;
}
