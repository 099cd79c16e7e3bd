import { msg } from '@countersign/messages';
import { ENCODINGS } from './choices';
import type { Sheet } from './sheet';
import type { Findings, ReadingOptions, Table } from './table';
import { cellText } from './text-cells';

/** Signs of a wrong encoding. A match makes the import ask for the encoding; it never guesses one. */
const UNLIKELY = [
  /\p{L}[£¥¹³¿¯¼¾]\p{L}|[£¥¯ª]\p{Ll}{2}|\p{L}{3}[¹³]|[\x80-\x9f]/u, // signs within words: Ma³gorzata
  /[À-ÖØ-öø-ÿ]{4}/, // whole words of accents: Èâàí
  /[ÐðÝýÞþ]/, // Icelandic, or else Turkish: Yýlmaz
  /[ìù][a-z]|ø[áí]|[èÈ][aeiouáík]|ñs|iæ(?![a-z])/, // accents out of place: Dvoøák
  /[aeiouy]œ|Œ[lmw]|[a-z]Ÿ|õ(?!e)|(?<!\p{L})ß/u, // letters out of place: Wiœniewski, Gyõzõ
];

const OPTIONS = ENCODINGS.map((value) => ({ value, label: msg(`sheetChoice.encoding.${value}`) }));

/** A file that is not Unicode does not name its encoding. The person may choose one, and must if the text looks wrong. */
export function checkEncoding({ encoding }: Sheet, { rows, positions }: Table, options: ReadingOptions): Findings {
  if (!encoding) return {};
  const openChoice = { name: 'encoding', options: OPTIONS, value: encoding } as const;
  if (options.encoding) return { openChoice };

  const used = [...positions.values()];
  let example: { row: number; text: string } | undefined;
  for (const { row, cells } of rows) {
    for (const cell of used.map((position) => String(cells[position] ?? '')).filter((text) => /[^\s -~]/.test(text))) {
      const quoted = () => ({ row, text: cellText(cell).slice(0, 80) });
      example ??= quoted();
      if (!UNLIKELY.some((pattern) => pattern.test(cell))) continue;
      const message = msg('sheetProblem.wrongLetters', { text: quoted().text });
      return { openChoice: { ...openChoice, value: null }, problem: { row, message, choice: 'encoding' } };
    }
  }
  if (!example) return { openChoice };
  const message = msg('sheetNote.encoding', { text: example.text });
  return { openChoice, notes: [{ code: 'encoding', row: example.row, message }] };
}
