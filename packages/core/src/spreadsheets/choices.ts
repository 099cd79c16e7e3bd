import * as z from 'zod';
import { flagParameter, parameter } from '../schemas/common';

const MATCHING = 'Give the columns as JSON from field to header, such as {"name": "Company"}';

/** From field to header. Null leaves a field out, and one that is not named is matched as usual. */
export const ColumnChoices = z.record(z.string(), z.string(MATCHING).nullable(), MATCHING);
export type ColumnChoices = z.infer<typeof ColumnChoices>;

/** The code pages in which spreadsheets save plain CSV. */
export const ENCODINGS = {
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-1258': 'Vietnamese (Windows-1258)',
  'windows-874': 'Thai (Windows-874)',
  macintosh: 'Western European (Mac)',
};
const ENCODING_NAMES = ['utf-8', ...Object.keys(ENCODINGS)];

const ROW_NUMBERS = 'Give row numbers with commas between them, such as 5,9';
const YEAR = 'Give the year in which the financial year starts, such as 2027';

/** What a person can say about a file, as the fields of a form or the options of the command. */
export const ImportChoices = z.object({
  columns: z
    .string()
    .transform((text): unknown => {
      try {
        return JSON.parse(text || '{}');
      } catch {
        return text;
      }
    })
    .or(z.unknown())
    .pipe(ColumnChoices)
    .optional(),
  sheet: parameter(z.string('Give the name of a sheet')),
  encoding: parameter(
    z
      .string()
      .toLowerCase()
      .refine((name) => ENCODING_NAMES.includes(name), `Use one of these encodings: ${ENCODING_NAMES.join(', ')}`),
  ),
  decimalMark: parameter(z.enum(['.', ','], 'Give the decimal mark as “.” or “,”')),
  dateOrder: parameter(z.enum(['day-first', 'month-first'], 'Use day-first or month-first')),
  budgetYear: parameter(
    z
      .string(YEAR)
      .regex(/^20\d\d$/, YEAR)
      .transform(Number),
  ),
  keepRows: parameter(
    z
      .string(ROW_NUMBERS)
      .regex(/^\d+(, ?\d+)*$/, ROW_NUMBERS)
      .transform((text) => text.split(',').map(Number)),
  ),
  stepDown: flagParameter,
});
export type ImportChoices = z.infer<typeof ImportChoices>;

/** A choice that this file leaves to the person. */
export interface OfferedChoice {
  name: 'sheet' | 'encoding' | 'decimalMark' | 'dateOrder' | 'budgetYear';
  options: { value: string; label: string }[];
  /** What the file was read with. Null if the person has yet to say. */
  value: string | null;
}

export const CHOICE_LABELS: Record<OfferedChoice['name'], string> = {
  sheet: 'Sheet',
  encoding: 'Encoding',
  decimalMark: 'Decimal mark',
  dateOrder: 'Order of day and month',
  budgetYear: 'Financial year',
};

/** Choices as a screen holds them. */
export type PickedChoices = Pick<ImportChoices, 'columns' | 'keepRows' | 'stepDown'> &
  Partial<Record<OfferedChoice['name'], string>>;

/** Nothing that was said about one sheet holds for another, and another encoding spells the headers differently. */
export function withChoice(choices: PickedChoices, name: OfferedChoice['name'], value: string): PickedChoices {
  if (name === 'sheet') return { sheet: value };
  return { ...choices, ...(name === 'encoding' && { columns: {} }), [name]: value };
}

export function withRowKept({ keepRows = [], ...others }: PickedChoices, row: number, kept: boolean): PickedChoices {
  return { ...others, keepRows: [...keepRows.filter((each) => each !== row), ...(kept ? [row] : [])] };
}

export function formFieldsOf({ columns = {}, ...others }: PickedChoices): [name: string, text: string][] {
  return Object.entries({ ...others, columns: JSON.stringify(columns) }).map(([name, value]) => [name, String(value)]);
}
