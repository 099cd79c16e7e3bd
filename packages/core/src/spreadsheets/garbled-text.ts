import { ENCODINGS } from './choices';
import type { Sheet } from './sheet';
import type { Findings, ReadingOptions, Table } from './table';
import { cellText } from './text-cells';

/** What Western text hardly ever has. It only makes us ask: the encoding is never guessed from it. */
const UNLIKELY = [
  /\p{L}[£¥¹³¿¯¼¾]\p{L}|[£¥¯ª]\p{Ll}{2}|\p{L}{3}[¹³]|[\x80-\x9f]/u, // signs within words: Ma³gorzata
  /[À-ÖØ-öø-ÿ]{4}/, // whole words of accents: Èâàí
  /[ÐðÝýÞþ]/, // Icelandic, or else Turkish: Yýlmaz
  /[ìù][a-z]|ø[áí]|[èÈ][aeiouáík]|ñs|iæ(?![a-z])/, // accents out of place: Dvoøák
  /[aeiouy]œ|Œ[lmw]|[a-z]Ÿ|õ(?!e)|(?<!\p{L})ß/u, // letters out of place: Wiœniewski, Gyõzõ
];

const OPTIONS = Object.entries(ENCODINGS).map(([value, label]) => ({ value, label }));

/** Text that is not Unicode does not say which letters it means, so the person can, and must if it looks wrong. */
export function checkEncoding({ encoding }: Sheet, { rows, positions }: Table, options: ReadingOptions): Findings {
  if (!encoding) return {};
  const offer = { name: 'encoding', options: OPTIONS, value: encoding } as const;
  if (options.encoding) return { offer };

  const used = [...positions.values()];
  let example: { row: number; text: string } | undefined;
  for (const { row, cells } of rows) {
    for (const cell of used.map((position) => String(cells[position] ?? '')).filter((text) => /[^\s -~]/.test(text))) {
      const quoted = () => ({ row, text: cellText(cell).slice(0, 80) });
      example ??= quoted();
      if (!UNLIKELY.some((pattern) => pattern.test(cell))) continue;
      const message = `“${quoted().text}” may have wrong letters, because the file does not name its encoding. Choose the encoding, or save the file as CSV UTF-8`;
      return { offer: { ...offer, value: null }, problem: { row, message, choice: 'encoding' } };
    }
  }
  if (!example) return { offer };
  const message = `The file is read as Western European text. If “${example.text}” looks wrong, choose another encoding`;
  return { offer, notes: [{ code: 'encoding', row: example.row, message }] };
}
