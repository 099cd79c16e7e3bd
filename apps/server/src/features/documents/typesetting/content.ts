import type { Instant } from '@countersign/core';

export interface Paragraph {
  text: string;
  look: 'plain' | 'strong' | 'quiet' | 'code' | 'warning' | 'struck';
}

type Missing = false | null | undefined;

/** Paragraphs one below another. Those that are missing or empty take no room. */
export type Passage = string | Paragraph | Missing | Passage[];

export interface Column {
  title: string;
  /** A share of the table's width. */
  width: number;
  align?: 'right';
}

interface Total {
  label: string;
  note?: string;
  amount: string;
}

export type Block =
  | { kind: 'title' | 'heading'; text: string }
  | { kind: 'prose'; paragraphs: Paragraph[] }
  | { kind: 'facts'; across: number; boxed: boolean; facts: { label: string; paragraphs: Paragraph[] }[] }
  | { kind: 'table'; columns: Column[]; rows: Paragraph[][][]; total?: Total };

/** All that a document says. It is plain text throughout, and `layout.typ` draws it. */
export interface Content {
  name: string;
  number: string;
  company: { name: string; address: string };
  madeAt: Instant;
  blocks: Block[];
}

export interface TypesetInput {
  content: Content;
  logo: Buffer | undefined;
}

const looking = (look: Paragraph['look']) => (text: string | Missing) => text && { text, look };
export const strong = looking('strong');
export const quiet = looking('quiet');
export const code = looking('code');
export const warning = looking('warning');
export const struck = looking('struck');

function paragraphsOf(passage: Passage): Paragraph[] {
  if (!passage) return [];
  if (Array.isArray(passage)) return passage.flatMap(paragraphsOf);
  return [typeof passage === 'string' ? { text: passage, look: 'plain' } : passage];
}

export const title = (text: string): Block => ({ kind: 'title', text });

export const heading = (text: string): Block => ({ kind: 'heading', text });

export const prose = (passage: Passage): Block => ({ kind: 'prose', paragraphs: paragraphsOf(passage) });

/** Labelled values side by side. One with nothing to say is left out. */
export function facts(labelled: Record<string, Passage>, { across = 4, boxed = false } = {}): Block {
  const all = Object.entries(labelled).map(([label, passage]) => ({ label, paragraphs: paragraphsOf(passage) }));
  return { kind: 'facts', across, boxed, facts: all.filter(({ paragraphs }) => paragraphs.length > 0) };
}

export function table<Item>(
  items: readonly Item[],
  columns: (Column & { cell: (item: Item, index: number) => Passage })[],
  total?: Total,
): Block {
  return {
    kind: 'table',
    columns: columns.map(({ cell: _, ...column }) => column),
    rows: items.map((item, index) => columns.map(({ cell }) => paragraphsOf(cell(item, index)))),
    total,
  };
}
