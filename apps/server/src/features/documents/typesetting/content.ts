import type { Instant } from '@countersign/core';
import type { Translator } from '../../../platform/messages';

export interface Paragraph {
  text: string;
  look: 'plain' | 'strong' | 'quiet' | 'code' | 'warning' | 'struck';
}

type Missing = false | null | undefined;

/** Paragraphs one below another. Those that are missing or empty take no room. */
export type Passage = string | Paragraph | Missing | Passage[];

interface Column {
  title: string;
  /** A share of the table's width. */
  width: number;
  align?: 'right';
}

export type FilledColumn<Item> = Column & { cell: (item: Item, index: number) => Passage };

interface Total {
  /** What it is made of, in rows above it. */
  sums?: { label: string; amount: string }[];
  label: string;
  note?: string;
  amount: string;
}

export type Block =
  | { kind: 'title' | 'heading'; text: string }
  | { kind: 'notice'; title: string; text: string }
  | { kind: 'prose'; paragraphs: Paragraph[] }
  | { kind: 'fields'; across: number; boxed: boolean; fields: { label: string; paragraphs: Paragraph[] }[] }
  | { kind: 'table'; columns: Column[]; rows: Paragraph[][][]; total?: Total };

/** All that a document says. It is plain text throughout, and `layout.typ` draws it. */
export interface Content {
  name: string;
  number: string;
  /** An ISO 639 code, such as `en`. */
  language: string;
  /** Text, and the places where the layout fills in a page number. */
  footer: (string | { page: 'current' | 'last' })[];
  company: { name: string; address: string };
  madeAt: Instant;
  blocks: Block[];
  /** A file that the PDF carries unchanged. */
  attachment?: { name: string; mimeType: string; description: string; bytes: Uint8Array };
}

export interface TypesetInput {
  content: Content;
  logo: Buffer | undefined;
}

export function titleAndFooter(
  t: Translator,
  name: string,
  number: string,
): Pick<Content, 'name' | 'number' | 'language' | 'footer'> {
  const pageNumbers = { page: { page: 'current' }, pages: { page: 'last' } } as const;
  return {
    name,
    number,
    language: t.language,
    footer: t.parts('pdf.footer', pageNumbers, { name, number }),
  };
}

const withLook = (look: Paragraph['look']) => (text: string | Missing) => text && { text, look };
export const strong = withLook('strong');
export const quiet = withLook('quiet');
export const code = withLook('code');
export const warning = withLook('warning');
export const struck = withLook('struck');

function paragraphsOf(passage: Passage): Paragraph[] {
  if (!passage) return [];
  if (Array.isArray(passage)) return passage.flatMap(paragraphsOf);
  return [typeof passage === 'string' ? { text: passage, look: 'plain' } : passage];
}

export const title = (text: string): Block => ({ kind: 'title', text });

export const heading = (text: string): Block => ({ kind: 'heading', text });

/** A box that no reader can miss. */
export const notice = (title: string, text: string): Block => ({ kind: 'notice', title, text });

export const prose = (passage: Passage): Block => ({ kind: 'prose', paragraphs: paragraphsOf(passage) });

export type Field = [label: string, value: Passage];

/** Labelled values side by side. One that is empty is left out. */
export function fields(labelled: Field[], { across = 4, boxed = false } = {}): Block {
  const all = labelled.map(([label, value]) => ({ label, paragraphs: paragraphsOf(value) }));
  return { kind: 'fields', across, boxed, fields: all.filter(({ paragraphs }) => paragraphs.length > 0) };
}

export function table<Item>(items: readonly Item[], columns: FilledColumn<Item>[], total?: Total): Block {
  return {
    kind: 'table',
    columns: columns.map(({ cell: _, ...column }) => column),
    rows: items.map((item, index) => columns.map(({ cell }) => paragraphsOf(cell(item, index)))),
    total,
  };
}
