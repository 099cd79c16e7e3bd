import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { flagParameter, parameter } from '../schemas/common';

const MATCHING = fieldError('sheetChoice.invalid.columns');

/** From field to header. Null leaves a field out, and one that is not named is matched as usual. */
export const ColumnChoices = z.record(z.string(), z.string(MATCHING).nullable(), MATCHING);
export type ColumnChoices = z.infer<typeof ColumnChoices>;

/** The code pages in which spreadsheets save plain CSV. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'macintosh',
] as const;
const ENCODING_NAMES = ['utf-8', ...ENCODINGS];

const ROW_NUMBERS = fieldError('sheetChoice.invalid.keepRows');
const YEAR = fieldError('sheetChoice.invalid.budgetYear');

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
  sheet: parameter(z.string(fieldError('sheetChoice.invalid.sheet'))),
  encoding: parameter(
    z
      .string()
      .toLowerCase()
      .refine(
        (name) => ENCODING_NAMES.includes(name),
        fieldError('sheetChoice.invalid.encoding', { names: ENCODING_NAMES }),
      ),
  ),
  decimalMark: parameter(z.enum(['.', ','], fieldError('sheetChoice.invalid.decimalMark'))),
  dateOrder: parameter(z.enum(['day-first', 'month-first'], fieldError('sheetChoice.invalid.dateOrder'))),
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

/** Something that the file does not make clear, and the options from which the person can choose. */
export interface OfferedChoice<Text = string> {
  name: 'sheet' | 'encoding' | 'decimalMark' | 'dateOrder' | 'budgetYear';
  options: { value: string; label: Text }[];
  /** What the file was read with. Null if the person has yet to say. */
  value: string | null;
}

/** Choices as a screen holds them. */
export type PickedChoices = Pick<ImportChoices, 'columns' | 'keepRows' | 'stepDown'> &
  Partial<Record<OfferedChoice['name'], string>>;

/** Another sheet resets all choices. Another encoding resets the columns, because it changes the headers' spelling. */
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
