import { importVocabulary, readSheet, sheetWords, translateReading } from '@countersign/core';
import { readImportCatalogues } from '@countersign/messages/import-catalogues';
import { t as english } from './english';

const VOCABULARY = importVocabulary(readImportCatalogues());

/** Each line is a row, with `|` between its cells. It is 10 March 2027, in a company that counts in euros. */
export function read(kind, lines, { company, sheet, t = english, vocabulary = VOCABULARY, ...options } = {}) {
  const rows = lines.map((line, index) => ({ row: index + 1, cells: Array.isArray(line) ? line : line.split('|') }));
  const untranslated = readSheet(
    { rows, ...sheet },
    { kind, company: { currency: 'EUR', today: '2027-03-10', financialYearStartMonth: 1, ...company }, ...options },
    sheetWords(t),
    vocabulary,
  );
  const reading = translateReading(untranslated, t);
  const all = [...reading.rows];
  return {
    ...reading,
    values: all.flatMap(({ values }) => values ?? []),
    problems: all.flatMap(({ problems = [] }) => problems.map(({ row, column, message }) => [row, column, message])),
    notes: reading.notes.map(({ message }) => message),
    choices: Object.fromEntries(reading.choices.map(({ name, value }) => [name, value])),
  };
}
